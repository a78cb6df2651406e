import { useCallback, useEffect, useRef } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { inGroupsOf } from "../../utils/grid.js";
import ParameterChip from "./ParameterChip.jsx";
import { ParameterControl, ParameterRuler } from "./ParameterControl.jsx";
import useStyles from "./ParameterDeck.styles.js";
import Strip from "./Strip.jsx";

/** The phone's inspector: a picker that shows every value, over the control of the picked one. */
export default function ParameterDeck({ parameters, active, rows, isCramped, controlOf }) {
  const styles = useStyles();
  const picker = useRef(null);
  const layouts = useRef({});
  const animated = !useReducedMotion();
  const activeColumn = Math.floor(parameters.indexOf(active) / rows);

  // Centring the picked chip shows that there are more to either side.
  const centre = useCallback((column, options) => {
    const { [column]: chip, picker: whole } = layouts.current;
    if (!chip || !whole) return;
    picker.current?.scrollTo({
      x: Math.max(0, chip.x + (chip.width - whole.width) / 2),
      ...options,
    });
  }, []);
  useEffect(() => centre(activeColumn, { animated }), [activeColumn, animated, centre]);

  const measure =
    (part) =>
    ({ nativeEvent: { layout } }) => {
      const hasAppeared = !layouts.current[part]?.width;
      layouts.current[part] = layout;
      if (hasAppeared) centre(activeColumn, { animated: false });
    };

  return (
    <>
      <Strip ref={picker} bleeds style={isCramped && styles.hidden} onLayout={measure("picker")}>
        {inGroupsOf(rows, parameters).map((column, i) => (
          <View key={i} style={styles.column} onLayout={measure(i)}>
            {column.map((parameter) => (
              <ParameterChip
                key={parameter.id}
                isActive={parameter === active}
                {...controlOf(parameter)}
              />
            ))}
          </View>
        ))}
      </Strip>
      <View key={active.id} style={!isCramped && styles.control}>
        <ParameterControl inDeck labelled={isCramped} {...controlOf(active)} />
        {active.field.type === "number" && !isCramped && <ParameterRuler {...controlOf(active)} />}
      </View>
    </>
  );
}
