import { memo, useState } from "react";
import { View } from "react-native";

import { say } from "../../../modules/text/index.js";
import { highlightsOf } from "../../../modules/textbook/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Equation from "./Equation.jsx";
import useStyles from "./textbook.styles.js";
import { useStripHeights } from "./stripHeights.js";

const Finding = memo(function Finding({ text, tone }) {
  return (
    <Text variant="caption" tone={tone} numeric numberOfLines={1}>
      {text}
    </Text>
  );
});

const widthOf = ({ nativeEvent }) => nativeEvent.layout.width;

/** A Working in two lines: its main equation in symbols and in numbers, and what follows from it. */
export default function WorkingSummary({ working }) {
  const styles = useStyles();
  const units = useUnits();
  const { fraction, findings } = useStripHeights();
  const [equation] = working.equations;
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  const shrunk = room > 0 && needed > room && { transform: [{ scale: room / needed }] };
  return (
    <>
      <View
        style={[styles.line, styles.equations, fraction]}
        onLayout={(event) => setRoom(widthOf(event))}
      >
        <View style={shrunk} onLayout={(event) => setNeeded(widthOf(event))}>
          <Equation isFilled equation={equation} style={fraction} />
        </View>
        <Equation equation={equation} style={fraction} />
        <Icon name="information-circle-outline" tone="faint" small />
      </View>
      <View style={[styles.line, styles.findings, findings]}>
        <Finding text={say(working.verdict)} tone="accent" />
        {highlightsOf(working, units).map((text, i) => (
          <Finding key={i} text={text} tone="text" />
        ))}
      </View>
    </>
  );
}
