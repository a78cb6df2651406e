import { View } from "react-native";

import { say, t } from "../../../modules/text/index.js";
import { formatQuantity, quantityText } from "../../../modules/textbook/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Section from "../Section.jsx";
import Text from "../Text.jsx";
import Equation from "./Equation.jsx";
import useStyles from "./textbook.styles.js";

function QuantityRow({ quantity }) {
  const styles = useStyles();
  const units = useUnits();
  const label = say(quantity.name);
  return (
    <View
      accessible
      role="group"
      aria-label={t("common:labelled", { label, value: formatQuantity(quantity, units) })}
      style={styles.quantity}
    >
      <Text variant="detail" tone="muted" style={styles.fill}>
        {label}
      </Text>
      <Text variant="control" numeric>
        {quantityText(quantity, units)}
      </Text>
    </View>
  );
}

/** A whole Working: its verdict, each equation in symbols and in numbers, and what each symbol means. */
export default function WorkingCard({ working }) {
  const styles = useStyles();
  const { title, verdict, equations, quantities, notes } = working;
  return (
    <Section title={say(title)}>
      <View style={styles.block}>
        <Text variant="strong" tone="accent">
          {say(verdict)}
        </Text>
      </View>
      {equations.map((equation) => (
        <View key={equation.id} style={styles.block}>
          <Text variant="caption" tone="faint">
            {say(equation.title)}
          </Text>
          <View style={[styles.pair, styles.wrapped]}>
            <Equation style={styles.shrinking} equation={equation} />
            <Equation style={styles.shrinking} isFilled equation={equation} />
          </View>
        </View>
      ))}
      <View style={styles.block}>
        {Object.values(quantities).map((quantity) => (
          <QuantityRow key={quantity.id} quantity={quantity} />
        ))}
      </View>
      {notes.length > 0 && (
        <View style={styles.block}>
          {notes.map((note) => (
            <Text key={note.key} variant="detail" tone="prose">
              {say(note)}
            </Text>
          ))}
        </View>
      )}
    </Section>
  );
}
