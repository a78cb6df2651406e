import { useMemo } from "react";
import { View } from "react-native";

import { scatterPlot } from "../../../modules/drawing/index.js";
import { graphOf } from "../../../modules/results/index.js";
import { t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Figure from "../measure/Figure.jsx";
import Metrics from "../measure/Metrics.jsx";
import Remark from "../measure/Remark.jsx";
import useStyles from "./results.styles.js";

/**
 * `[x, y]` readings in their kept units, against two Axes as in modules/results. The gradient and
 * intercept of their line stand under it.
 */
export default function ResultsPlot({ points, x, y }) {
  const styles = useStyles();
  const units = useUnits();
  const graph = useMemo(() => graphOf({ points, x, y }, units), [points, x, y, units]);
  const { line, figures, titles } = graph;
  const count = graph.points.length;
  const labels = { gradient: t("results:graph.gradient"), intercept: t("results:graph.intercept") };
  return (
    <View style={styles.stack}>
      <Figure
        draw={scatterPlot}
        data={graph}
        size="tall"
        label={t("results:graph.figure", { ...titles, count })}
      />
      {line && <Metrics halves readings={figures} labels={labels} />}
      {!line && <Remark>{t("results:graph.noLine")}</Remark>}
      {line && !line.isStraight && <Remark>{t("results:graph.curved")}</Remark>}
      {count < points.length && (
        <Remark>{t("results:graph.leftOut", { count: points.length - count })}</Remark>
      )}
    </View>
  );
}
