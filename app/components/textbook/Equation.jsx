import { useMemo } from "react";
import { View } from "react-native";

import { piecesText, writeEquation } from "../../../modules/textbook/index.js";
import { useLiveText } from "../../hooks/useLiveText.js";
import { useSignal } from "../../hooks/useSignal.js";
import { useUnits } from "../../hooks/useUnits.js";
import { deriveSignal, NO_SIGNAL } from "../../utils/signals.js";
import { writeLabel } from "../../utils/writeText.js";
import LiveText from "../LiveText.jsx";
import useStyles from "./textbook.styles.js";

const isFraction = ({ text }) => text === undefined;

/**
 * One of a Working's equations, set as in a book: in symbols, or if it `isFilled` in numbers. While
 * the signal `live` holds another, that takes its place.
 */
export default function Equation({ equation, live = NO_SIGNAL, isFilled, style }) {
  const styles = useStyles();
  const units = useUnits();
  const pieces = useMemo(
    () => deriveSignal(live, (latest = equation) => writeEquation(latest, { isFilled, units })),
    [live, equation, isFilled, units],
  );
  useSignal(pieces, (latest) => latest.map(isFraction).join());
  const [spoken, ref] = useLiveText(pieces, piecesText, writeLabel);

  const term = (index, part) => (
    <LiveText
      key={`${index} ${part}`}
      of={pieces}
      textOf={(latest) => latest[index]?.[part] ?? ""}
      variant={isFilled ? "control" : "detail"}
      tone={isFilled ? "text" : "muted"}
      numeric
      style={styles.term}
    />
  );
  const fraction = (index) => (
    <View key={index} style={styles.fraction}>
      {term(index, "top")}
      <View style={isFilled ? styles.textBar : styles.mutedBar} />
      {term(index, "bottom")}
    </View>
  );
  return (
    <View ref={ref} accessible role="img" aria-label={spoken} style={[styles.equation, style]}>
      {pieces.get().map((piece, i) => (isFraction(piece) ? fraction(i) : term(i, "text")))}
    </View>
  );
}
