import { memo } from "react";
import { View } from "react-native";

import { equationText, writeEquation } from "../../../modules/textbook/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Text from "../Text.jsx";
import useStyles from "./textbook.styles.js";

// Only the pieces whose numbers change are rendered again during a drag.
const Piece = memo(function Piece({ text, top, bottom, isFilled }) {
  const styles = useStyles();
  const term = (words) => (
    <Text
      variant={isFilled ? "control" : "detail"}
      tone={isFilled ? "text" : "muted"}
      numeric
      style={styles.term}
    >
      {words}
    </Text>
  );
  if (text !== undefined) return term(text);
  return (
    <View style={styles.fraction}>
      {term(top)}
      <View style={isFilled ? styles.textBar : styles.mutedBar} />
      {term(bottom)}
    </View>
  );
});

/** One of a Working's equations, set as in a book: in symbols, or if it `isFilled` in numbers. */
export default function Equation({ equation, isFilled, style }) {
  const styles = useStyles();
  const options = { isFilled, units: useUnits() };
  return (
    <View
      accessible
      role="img"
      aria-label={equationText(equation, options)}
      style={[styles.equation, style]}
    >
      {writeEquation(equation, options).map((piece, i) => (
        <Piece key={i} {...piece} isFilled={isFilled} />
      ))}
    </View>
  );
}
