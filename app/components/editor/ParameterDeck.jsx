import { useRef } from "react";
import { ScrollView, View } from "react-native";

import ParameterChip from "./ParameterChip.jsx";
import { ParameterControl, ParameterRuler } from "./ParameterControl.jsx";
import useStyles from "./ParameterDeck.styles.js";

// Up to here a chip shows whole on the narrowest phone.
const SEEN_WIDTH = 280;

const inColumnsOf = (size, list) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, i) =>
    list.slice(i * size, (i + 1) * size),
  );

/** The phone's inspector: a picker that shows every value, over the control of the picked one. */
export default function ParameterDeck({ parameters, active, rows, isCramped, controlOf }) {
  const styles = useStyles();
  const picker = useRef(null);
  const hasOpened = useRef(false);

  const openAt = ({ nativeEvent: { layout } }) => {
    if (hasOpened.current) return;
    hasOpened.current = true;
    picker.current.scrollTo({
      x: Math.max(0, layout.x + layout.width - SEEN_WIDTH),
      animated: false,
    });
  };

  return (
    <>
      <ScrollView
        ref={picker}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.picker, isCramped && styles.hidden]}
        contentContainerStyle={styles.columns}
      >
        {inColumnsOf(rows, parameters).map((column, i) => (
          <View
            key={i}
            style={styles.column}
            onLayout={column.includes(active) ? openAt : undefined}
          >
            {column.map((parameter) => (
              <ParameterChip
                key={parameter.field.label}
                isActive={parameter === active}
                {...controlOf(parameter)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <View key={active.field.label} style={!isCramped && styles.control}>
        <ParameterControl inDeck labelled={isCramped} {...controlOf(active)} />
        {active.field.type === "number" && !isCramped && <ParameterRuler {...controlOf(active)} />}
      </View>
    </>
  );
}
