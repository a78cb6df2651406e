import { memo, useState } from "react";
import { View } from "react-native";

import { say, shownUnit, t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import { cellOf, COLUMNS, labelOf, valueNameOf } from "../../utils/design/cells.js";
import Remark from "../measure/Remark.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import CellEditor from "./CellEditor.jsx";
import useStyles from "./design.styles.js";
import Panel from "./Panel.jsx";

// An edit changes few cells, and a zoom lens has well over a hundred.
const Cell = memo(function Cell({ number, name, text, note, isEditable, isChosen, onChoose }) {
  const styles = useStyles();
  const usualTone = isEditable ? "text" : "faint";
  const content = (
    <>
      <Text
        numeric
        variant="control"
        tone={isChosen ? "accent" : usualTone}
        numberOfLines={2}
        style={styles.right}
      >
        {text}
      </Text>
      {note && (
        <Text numeric variant="caption" tone="muted" numberOfLines={1} style={styles.right}>
          {note}
        </Text>
      )}
    </>
  );
  const value = note ? t("design:table.withNote", { value: text, note }) : text;
  return (
    <View role="cell" style={styles.fill}>
      {isEditable ? (
        <Touchable
          aria-label={t("common:labelled", { label: say(labelOf({ number }, name)), value })}
          aria-expanded={isChosen}
          style={[styles.cell, isChosen && styles.chosen]}
          onPress={() => onChoose(isChosen ? null : { number, name })}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.cell}>{content}</View>
      )}
    </View>
  );
});

function Headings() {
  const styles = useStyles();
  return (
    <View role="row" style={styles.line}>
      {["number", ...COLUMNS].map((column, i) => (
        <View key={column} role="columnheader" style={i === 0 ? styles.number : styles.fill}>
          <Text variant="caption" tone="muted" numberOfLines={1} style={i > 0 && styles.heading}>
            {t(`design:table.headings.${column}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The lens surface by surface. The chosen value is edited under the table. */
export default function Prescription({ elements, train, rows }) {
  const styles = useStyles();
  const units = useUnits();
  const [chosen, setChosen] = useState(null);
  const chosenRow = chosen && rows[chosen.number - 1];
  const editor = chosenRow?.editable[chosen.name] && (
    <CellEditor
      key={`${chosen.number} ${chosen.name}`}
      {...{ elements, train }}
      row={chosenRow}
      name={chosen.name}
      onClose={() => setChosen(null)}
    />
  );
  return (
    <Panel footer={editor}>
      <View role="table" aria-label={t("design:tabs.prescription")} style={styles.table}>
        <Headings />
        {rows.map((row) => (
          <View key={row.number} role="row" style={[styles.line, styles.ruled]}>
            <View role="rowheader" style={styles.number}>
              <Text numeric variant="caption" tone="muted">
                {row.number}
              </Text>
            </View>
            {COLUMNS.map((column) => valueNameOf(row, column)).map((name) => (
              <Cell
                key={name}
                {...cellOf(row, name, units)}
                number={row.number}
                name={name}
                isEditable={row.editable[name]}
                isChosen={row === chosenRow && name === chosen.name}
                onChoose={setChosen}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.stack}>
        <Remark>{t("design:table.howToRead", { unit: shownUnit("mm", units).symbol })}</Remark>
        <Remark>
          {t(
            rows.some(({ onward }) => onward < 0)
              ? "design:table.mirrorSigns"
              : "design:table.signs",
          )}
        </Remark>
      </View>
    </Panel>
  );
}
