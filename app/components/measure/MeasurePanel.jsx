import { View } from "react-native";

import LensTool from "./LensTool.jsx";
import LightTool from "./LightTool.jsx";
import useStyles from "./MeasurePanel.styles.js";
import OverlaysTool from "./OverlaysTool.jsx";
import ProbeTool from "./ProbeTool.jsx";
import RulersTool from "./RulersTool.jsx";
import ProfileTool from "./ProfileTool.jsx";
import SweepTool from "./SweepTool.jsx";
import ToolTabs from "./ToolTabs.jsx";

const TOOLS = {
  rulers: { label: "Rulers", icon: "resize-outline", Tool: RulersTool },
  probe: { label: "Probe", icon: "locate-outline", Tool: ProbeTool },
  overlays: { label: "Overlays", icon: "layers-outline", Tool: OverlaysTool },
  profile: { label: "Profile", icon: "stats-chart-outline", Tool: ProfileTool },
  lens: { label: "Lens", icon: "aperture-outline", Tool: LensTool },
  sweep: { label: "Sweep", icon: "analytics-outline", Tool: SweepTool },
  light: { label: "Light", icon: "pie-chart-outline", Tool: LightTool },
};

/** The instruments, one at a time. It fills its parent; `measure` comes from useMeasure. */
export default function MeasurePanel({ measure, boardRef }) {
  const styles = useStyles();
  const { label, Tool } = TOOLS[measure.tool];
  return (
    <View style={styles.panel}>
      <ToolTabs tools={TOOLS} value={measure.tool} onChange={measure.setTool} />
      <View role="tabpanel" aria-label={label} style={styles.tool}>
        <Tool {...measure} boardRef={boardRef} />
      </View>
    </View>
  );
}
