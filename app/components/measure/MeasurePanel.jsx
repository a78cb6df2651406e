import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import TableTool from "../results/TableTool.jsx";
import LensTool from "./LensTool.jsx";
import useStyles from "./measure.styles.js";
import ProbeTool from "./ProbeTool.jsx";
import RulersTool from "./RulersTool.jsx";
import ScreenTool from "./ScreenTool.jsx";
import SweepTool from "./SweepTool.jsx";
import ToolTabs from "./ToolTabs.jsx";

/** How one number depends on another: recorded row by row, or swept. */
function ResultsTool({ scheme, meter, sweep }) {
  return sweep.isShown ? (
    <SweepTool {...{ scheme, meter, sweep }} />
  ) : (
    <TableTool scheme={scheme} onSweep={() => sweep.setShown(true)} />
  );
}

const TOOLS = {
  rulers: { icon: "resize-outline", Tool: RulersTool },
  probe: { icon: "locate-outline", Tool: ProbeTool },
  screen: { icon: "stats-chart-outline", Tool: ScreenTool },
  lens: { icon: "aperture-outline", Tool: LensTool },
  results: { icon: "grid-outline", Tool: ResultsTool },
};

/** The instruments, one at a time. It fills its parent; `measure` comes from useMeasure. */
export default function MeasurePanel({ measure, boardRef, onAdd }) {
  const styles = useStyles();
  const { Tool } = TOOLS[measure.tool];
  return (
    <View style={styles.fill}>
      <ToolTabs tools={TOOLS} value={measure.tool} onChange={measure.setTool} />
      <View role="tabpanel" aria-label={t(`measure:tools.${measure.tool}`)} style={styles.fill}>
        <Tool {...measure} {...{ boardRef, onAdd }} />
      </View>
    </View>
  );
}
