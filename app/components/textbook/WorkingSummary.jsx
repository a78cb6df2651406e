import { useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { say } from "../../../modules/text/index.js";
import { highlightsOf } from "../../../modules/textbook/index.js";
import { useSignal } from "../../hooks/useSignal.js";
import { useUnits } from "../../hooks/useUnits.js";
import { deriveSignal } from "../../utils/signals.js";
import Icon from "../Icon.jsx";
import LiveText from "../LiveText.jsx";
import Equation from "./Equation.jsx";
import useStyles from "./textbook.styles.js";
import { useStripHeights } from "./useStripHeights.js";

/** The `scale` at which one view fits in another, and `measure(part)` for each one's `onLayout`. */
function useShrinkToFit() {
  const [scale, setScale] = useState(1);
  const widths = useRef({});
  const measure = (part) => (event) => {
    widths.current[part] = event.nativeEvent.layout.width;
    const { room, needed } = widths.current;
    setScale(room > 0 && needed > room ? room / needed : 1);
  };
  return { scale, measure };
}

function Findings({ working, live }) {
  const units = useUnits();
  const texts = useMemo(
    () =>
      deriveSignal(live, (latest = working) => [
        say(latest.verdict),
        ...highlightsOf(latest, units),
      ]),
    [live, working, units],
  );
  const length = useSignal(texts, (latest) => latest.length);
  return Array.from({ length }, (_, i) => (
    <LiveText
      key={i}
      of={texts}
      textOf={(latest) => latest[i] ?? ""}
      variant="caption"
      tone={i === 0 ? "accent" : "text"}
      numeric
      numberOfLines={1}
    />
  ));
}

/**
 * A Working in two lines: its main equation in symbols and in numbers, and what follows from it. The
 * signal `live` holds its latest form.
 */
export default function WorkingSummary({ working, live, isTypable }) {
  const styles = useStyles();
  const { fraction, findings } = useStripHeights();
  const { scale, measure } = useShrinkToFit();
  const main = {
    equation: working.equations[0],
    live: useMemo(() => deriveSignal(live, (latest) => latest?.equations[0]), [live]),
    style: fraction,
  };
  return (
    <>
      <View style={[styles.line, styles.equations, fraction]} onLayout={measure("room")}>
        <View style={scale < 1 && { transform: [{ scale }] }} onLayout={measure("needed")}>
          <Equation isFilled {...main} />
        </View>
        <Equation {...main} />
        <Icon
          name={isTypable ? "create-outline" : "information-circle-outline"}
          tone="faint"
          small
        />
      </View>
      <View style={[styles.line, styles.findings, findings]}>
        <Findings working={working} live={live} />
      </View>
    </>
  );
}
