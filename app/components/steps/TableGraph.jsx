import { View } from "react-native";

import { scatterPlot } from "../../../modules/drawing/index.js";
import { graphOf } from "../../../modules/results/index.js";
import { phrase, t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Figure from "../measure/Figure.jsx";
import Text from "../Text.jsx";
import { Caption } from "./Instrument.jsx";
import useStyles from "./steps.styles.js";

/** The graph of a table, which grows with each reading. */
export default function TableGraph({ step: { columns, plot }, cells, words }) {
  const styles = useStyles();
  const [x, y] = [plot.x, plot.y].map((index, axis) => ({
    label: phrase("kinds:ownName", { name: words.nameOf(columns[index]) }),
    unit: words.unitOf(columns[index]),
    form: plot.forms[axis],
  }));
  const points = cells
    .map((row) => [row[plot.x], row[plot.y]])
    .filter((point) => point.every(Number.isFinite));
  const graph = { ...graphOf({ points, x, y }, useUnits()), ...(!plot.hasLine && { line: null }) };
  const count = graph.points.length;
  return (
    <View style={styles.instrument}>
      {count === 0 ? (
        <Caption id="noPoints" />
      ) : (
        <Figure
          draw={scatterPlot}
          data={graph}
          label={t("results:graph.figure", { ...graph.titles, count })}
          style={styles.fill}
        />
      )}
      {graph.line && (
        <Text variant="caption" numeric style={styles.gradient}>
          {t("common:labelled", {
            label: t("results:graph.gradient"),
            value: graph.figures.gradient,
          })}
        </Text>
      )}
    </View>
  );
}
