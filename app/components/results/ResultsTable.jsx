import { memo } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { clamp } from "../../../modules/basics/index.js";
import { withUnit } from "../../../modules/results/index.js";
import { formatReading, say, shownUnit, t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./results.styles.js";

const DIGITS_IN_CELL = 5;
const DECIMALS_BY_SYMBOL = { "": 3, rad: 4, nm: 1 };
/** When there is room for words under the letters. */
const NAMES = { mostColumns: 2, fromWindowHeight: 720 };

function cellText(value, { symbol, size }) {
  if (value === null) return "–";
  const wholeDigits = String(Math.round(Math.abs(value / size))).length;
  const decimals = clamp(DIGITS_IN_CELL - wholeDigits, 0, DECIMALS_BY_SYMBOL[symbol] ?? 2);
  return formatReading(value / size, decimals, decimals + 3);
}

function Cells({ values, columns, tone }) {
  const styles = useStyles();
  const units = useUnits();
  return columns.map(({ unit }, i) => (
    <View key={i} role="cell" style={styles.cell}>
      <Text numeric variant="control" tone={tone}>
        {cellText(values[i] ?? null, shownUnit(unit, units))}
      </Text>
    </View>
  ));
}

function RowName({ tone = "faint", children }) {
  return (
    <Text numeric variant="caption" tone={tone} numberOfLines={1}>
      {children}
    </Text>
  );
}

function Header({ columns }) {
  const styles = useStyles();
  const units = useUnits();
  const { height } = useWindowDimensions();
  const isNamed = columns.length <= NAMES.mostColumns && height >= NAMES.fromWindowHeight;
  return (
    <View role="row" style={[styles.row, styles.header]}>
      <View role="cell" style={styles.number} />
      {columns.map(({ label, name, unit }, i) => (
        <View key={i} role="columnheader" style={styles.cell}>
          <Text variant="control" numberOfLines={2} style={styles.heading}>
            {withUnit(say(label), shownUnit(unit, units).symbol)}
          </Text>
          {name && isNamed && (
            <Text variant="caption" tone="faint" numberOfLines={2} style={styles.heading}>
              {say(name)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

/** Its number is its button to delete it, which stays in sight however many columns there are. */
const RecordedRow = memo(function RecordedRow({ index, onDelete, ...cells }) {
  const styles = useStyles();
  const name = <RowName>{index + 1}</RowName>;
  return (
    <View role="row" style={[styles.row, styles.recorded]}>
      <View role="rowheader">
        {onDelete ? (
          <Touchable
            aria-label={t("results:deleteRow", { number: index + 1 })}
            style={[styles.number, styles.action]}
            onPress={() => onDelete(index)}
          >
            {name}
            <Icon name="close" tone="faint" small />
          </Touchable>
        ) : (
          <View style={styles.number}>{name}</View>
        )}
      </View>
      <Cells {...cells} />
    </View>
  );
});

/**
 * Rows of numbers in their kept units, or null. Each column is `{label, unit, name?}`, with phrases
 * for its heading and for the words under that. With `next`, the row that would be recorded now, the
 * newest rows come first, as the laps of a stopwatch do. `onDelete` gets a row's index.
 */
export default function ResultsTable({ columns, rows, next, onDelete }) {
  const styles = useStyles();
  const recorded = rows.map((values, index) => (
    <RecordedRow key={index} {...{ values, index, columns, onDelete }} />
  ));
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={styles.track}
    >
      <View role="table" aria-label={t("results:name")} style={styles.table}>
        <Header columns={columns} />
        {next && (
          <View role="row" style={[styles.row, styles.next]}>
            <View role="rowheader" style={styles.number}>
              <RowName tone="accent">{t("results:now")}</RowName>
            </View>
            <Cells values={next} columns={columns} tone="accent" />
          </View>
        )}
        {next ? recorded.reverse() : recorded}
      </View>
    </ScrollView>
  );
}
