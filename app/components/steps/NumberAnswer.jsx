import { useState } from "react";
import { View } from "react-native";

import { shownUnit, t, unitsOffered } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import AlertText from "../AlertText.jsx";
import Segmented from "../Segmented.jsx";
import Text from "../Text.jsx";
import AmountField from "./AmountField.jsx";
import useStyles from "./steps.styles.js";

export default function NumberAnswer({ play: { step, draft, changeDraft }, words, onSubmit }) {
  const styles = useStyles();
  const [problem, setProblem] = useState(null);
  const unit = words.unitOf(step);
  const usual = shownUnit(unit, useUnits());
  const offered = unitsOffered(unit);
  const shown = offered.find(({ symbol }) => symbol === draft.symbol) ?? usual;
  const label = step.label ? words.before(step.label) : t("steps:number.label");
  return (
    <View style={styles.labelled}>
      {step.label && (
        <Text aria-hidden variant="detail" tone="muted" style={styles.inset}>
          {label}
        </Text>
      )}
      <View style={styles.row}>
        <AmountField
          {...{ label, unit, shown }}
          isSigned
          placeholder={t("steps:number.label")}
          value={draft.value}
          style={styles.fill}
          onChange={(value) => changeDraft({ value })}
          onProblem={setProblem}
          onSubmitEditing={onSubmit}
        />
        {offered.length > 1 ? (
          <Segmented
            label={t("steps:number.unit")}
            choices={Object.fromEntries(offered.map(({ symbol }) => [symbol, symbol]))}
            value={shown.symbol}
            onChange={(symbol) => changeDraft({ symbol })}
          />
        ) : (
          unit !== "" && (
            <Text tone="muted" style={styles.inset}>
              {shown.symbol}
            </Text>
          )
        )}
      </View>
      {problem && <AlertText variant="detail" text={problem} style={styles.inset} />}
    </View>
  );
}
