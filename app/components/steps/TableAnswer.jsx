import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import { withUnit } from "../../../modules/results/index.js";
import { formatFigure, shownUnit, t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import AlertText from "../AlertText.jsx";
import Text from "../Text.jsx";
import AmountField from "./AmountField.jsx";
import useStyles from "./steps.styles.js";

const ROOMY_READINGS = 4;

/** It lies on its side, a reading to a column, so that it keeps its height as it fills. */
export default function TableAnswer({ play: { step, attempts }, words, table, isOpen }) {
  const styles = useStyles();
  const units = useUnits();
  const [problem, setProblem] = useState(null);
  const last = attempts.at(-1);
  const rows = [...Array(table.cells.length + table.toRecord).keys()];
  const isCrowded = rows.length > ROOMY_READINGS;
  const scroller = useRef(null);
  const recorded = table.isRecorded ? table.cells.length : 0;
  useEffect(() => {
    if (recorded > ROOMY_READINGS) scroller.current.scrollToEnd();
  }, [recorded]);
  const columns = step.columns.map((column, index) => {
    const unit = words.unitOf(column);
    const height =
      column.isAsked && isOpen ? styles.typedLine : [styles.line, isCrowded && styles.doubleLine];
    return {
      ...column,
      index,
      unit,
      shown: shownUnit(unit, units),
      name: words.nameOf(column),
      height,
    };
  });

  function cell({ index, name, unit, shown, isAsked, isSigned }, row) {
    const label = t("steps:table.cell", { label: name, number: row + 1 });
    const value = table.cells[row]?.[index] ?? null;
    const isWrong =
      last?.verdict.marks[row][index].isRight === false &&
      (!isAsked || Math.abs(last.answer.rows[row].cells[index] - value) < 1e-9);
    if (isAsked && isOpen && table.cells[row]) {
      return (
        <AmountField
          {...{ label, unit, shown, value, isSigned }}
          aria-invalid={isWrong}
          inputStyle={[styles.cellInput, isWrong && styles.wrong]}
          onFocus={() => table.showRow(row)}
          onChange={(typed) => table.fill(row, index, typed)}
          onProblem={setProblem}
        />
      );
    }
    const figure = formatFigure(value && value / shown.size, "");
    return (
      <Text
        numeric
        variant="detail"
        tone={value === null ? "faint" : "text"}
        style={[styles.centred, isWrong && styles.wrong]}
      >
        {figure}
      </Text>
    );
  }

  return (
    <>
      <View role="group" aria-label={t("steps:table.name")} style={styles.table}>
        <View style={isCrowded ? styles.narrowHeadings : styles.headings}>
          {columns.map(({ index, name: label, shown: { symbol }, height, isAsked }) => (
            <View key={index} style={height}>
              <Text
                variant="caption"
                tone="muted"
                numberOfLines={isCrowded || (isAsked && isOpen) ? 2 : 1}
              >
                {withUnit(label, symbol)}
              </Text>
            </View>
          ))}
        </View>
        <ScrollView
          ref={scroller}
          horizontal
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.readings}
        >
          {rows.map((row) => (
            <View
              key={row}
              style={[
                styles.reading,
                columns.some(({ isSigned }) => isSigned) && styles.wideReading,
              ]}
            >
              {columns.map((column) => (
                <View key={column.index} style={column.height}>
                  {cell(column, row)}
                </View>
              ))}
            </View>
          ))}
        </ScrollView>
      </View>
      {problem && <AlertText variant="detail" text={problem} style={styles.inset} />}
    </>
  );
}
