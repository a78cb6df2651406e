import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import TableTool from "../results/TableTool.jsx";
import LensTool from "./LensTool.jsx";
import LightTool from "./LightTool.jsx";
import useStyles from "./measure.styles.js";
import OverlaysTool from "./OverlaysTool.jsx";
import ProbeTool from "./ProbeTool.jsx";
import RulersTool from "./RulersTool.jsx";
import ProfileTool from "./ProfileTool.jsx";
import SweepTool from "./SweepTool.jsx";
import ToolTabs from "./ToolTabs.jsx";

const TOOLS = {
  rulers: { icon: "resize-outline", Tool: RulersTool },
  probe: { icon: "locate-outline", Tool: ProbeTool },
  table: { icon: "grid-outline", Tool: TableTool },
  overlays: { icon: "layers-outline", Tool: OverlaysTool },
  profile: { icon: "stats-chart-outline", Tool: ProfileTool },
  lens: { icon: "aperture-outline", Tool: LensTool },
  sweep: { icon: "analytics-outline", Tool: SweepTool },
  light: { icon: "pie-chart-outline", Tool: LightTool },
};

/** The instruments, one at a time. It fills its parent; `measure` comes from useMeasure. */
export default function MeasurePanel({ measure, boardRef }) {
  const styles = useStyles();
  const { Tool } = TOOLS[measure.tool];
  return (
    <View style={styles.fill}>
      <ToolTabs tools={TOOLS} value={measure.tool} onChange={measure.setTool} />
      <View role="tabpanel" aria-label={t(`measure:tools.${measure.tool}`)} style={styles.fill}>
        <Tool {...measure} boardRef={boardRef} />
      </View>
    </View>
  );
}
