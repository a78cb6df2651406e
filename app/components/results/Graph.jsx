import { useMemo } from "react";
import { View } from "react-native";

import { axisName, formsOf, plotOf } from "../../../modules/results/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Chip from "../Chip.jsx";
import Segmented from "../Segmented.jsx";
import Text from "../Text.jsx";
import useStyles from "./results.styles.js";
import ResultsPlot from "./ResultsPlot.jsx";

const stored = ({ column, form }) => ({ column, form });

function AxisChoice({ way, axis, headings, onChange }) {
  const styles = useStyles();
  const title = t(`results:graph.axes.${way}`);
  const forms = formsOf(axis.unit).map((form) => [form, axisName({ ...axis, form })]);
  return (
    <View style={styles.labelled}>
      <Text variant="caption" tone="muted">
        {title}
      </Text>
      <View style={styles.axis}>
        <View role="radiogroup" aria-label={title} style={styles.choices}>
          {headings.map(({ label }, column) => (
            <Chip
              key={column}
              label={say(label)}
              selected={column === axis.column}
              ticks
              style={styles.choice}
              onPress={() => column !== axis.column && onChange({ column, form: "plain" })}
            />
          ))}
        </View>
        <Segmented
          label={t(`results:graph.forms.${way}`)}
          choices={Object.fromEntries(forms)}
          value={axis.form}
          style={styles.forms}
          onChange={(form) => onChange({ column: axis.column, form })}
        />
      </View>
    </View>
  );
}

/** One column of a table against another, with the choice of both. */
export default function Graph({ table, headings, onChange }) {
  const styles = useStyles();
  const units = useUnits();
  const plot = useMemo(() => plotOf(table, headings), [table, headings]);
  const choose = (way) => (axis) =>
    onChange({ ...table, plot: { x: stored(plot.x), y: stored(plot.y), [way]: axis } });
  return (
    <View style={styles.stack}>
      <ResultsPlot points={plot.points} x={plot.x} y={plot.y} />
      {plot.conclusion && (
        <View style={styles.conclusion}>
          <Text numeric variant="detail">
            {say(plot.conclusion, units)}
          </Text>
        </View>
      )}
      {["y", "x"].map((way) => (
        <AxisChoice key={way} {...{ way, headings }} axis={plot[way]} onChange={choose(way)} />
      ))}
    </View>
  );
}
