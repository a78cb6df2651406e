import { useState } from "react";
import { View } from "react-native";

import { roundToDigits } from "../../../modules/basics/index.js";
import { knownAmong } from "../../../modules/solving/index.js";
import { say, t } from "../../../modules/text/index.js";
import { formatQuantity, quantityText, SHOWN_DIGITS } from "../../../modules/textbook/index.js";
import { useRefusal } from "../../hooks/fields/useRefusal.js";
import { useUnits } from "../../hooks/useUnits.js";
import AlertText from "../AlertText.jsx";
import NumberField from "../fields/NumberField.jsx";
import Text from "../Text.jsx";
import useStyles from "./textbook.styles.js";

function useGroup(quantity) {
  const value = formatQuantity(quantity, useUnits());
  return {
    role: "group",
    "aria-label": t("common:labelled", { label: say(quantity.name), value }),
  };
}

function ReadRow({ quantity }) {
  const styles = useStyles();
  const units = useUnits();
  return (
    <View accessible {...useGroup(quantity)} style={styles.quantity}>
      <Text variant="detail" tone="muted" style={styles.fill}>
        {say(quantity.name)}
      </Text>
      <Text variant="control" numeric>
        {quantityText(quantity, units)}
      </Text>
    </View>
  );
}

function TypedRow({ quantity, field, known, onChange }) {
  const styles = useStyles();
  const [refusal, setRefusal] = useRefusal(quantity);
  const symbol = say(quantity.symbol);
  const isKnown = known !== undefined;
  return (
    <View {...useGroup(quantity)} style={styles.stack}>
      <View style={styles.typed}>
        <View style={styles.fill}>
          <Text variant="control" tone={isKnown ? "accent" : "text"}>
            {isKnown ? t("textbook:solving.known", { symbol }) : symbol}
          </Text>
          <Text variant="caption" tone="muted">
            {say(quantity.name)}
          </Text>
        </View>
        <NumberField
          hideLabel
          field={field}
          value={known ?? (quantity.value && roundToDigits(quantity.value, SHOWN_DIGITS))}
          style={styles.entry}
          onChange={onChange}
          onProblem={setRefusal}
        />
      </View>
      {refusal && <AlertText variant="detail" text={refusal} />}
    </View>
  );
}

/** What each symbol of a Working stands for. With a `solver`, from useSolver, its value can be typed. */
export default function Quantities({ working, solver }) {
  const styles = useStyles();
  const [typed, setTyped] = useState([]);
  const knowns = knownAmong(working, typed);
  const fields = solver?.fieldsOf(working) ?? {};

  function give(id, value) {
    const next = [[id, value], ...knowns.filter(([other]) => other !== id)];
    return solver.solve(working, next) ?? setTyped(next);
  }

  return (
    <View style={styles.block}>
      {Object.keys(fields).length > 0 && (
        <Text variant="detail" tone="prose">
          {t("textbook:solving.hint")}
        </Text>
      )}
      {Object.entries(working.quantities).map(([id, quantity]) =>
        fields[id] ? (
          <TypedRow
            key={id}
            quantity={quantity}
            field={fields[id]}
            known={new Map(knowns).get(id)}
            onChange={(value) => give(id, value)}
          />
        ) : (
          <ReadRow key={id} quantity={quantity} />
        ),
      )}
    </View>
  );
}
