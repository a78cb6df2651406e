import { useCallback, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { t } from "../../../modules/text/index.js";
import { inGroupsOf } from "../../utils/grid.js";
import useStyles from "./inspector.styles.js";
import ParameterChip from "./ParameterChip.jsx";
import { ParameterControl, ParameterRuler } from "./ParameterControl.jsx";
import Strip from "./Strip.jsx";
import StripButton from "./StripButton.jsx";

/** The phone's inspector: a picker that shows the values, over the control of the picked one. */
export default function ParameterDeck({
  essentials,
  extras,
  moreButton,
  active,
  rows,
  isCramped,
  controlOf,
}) {
  const styles = useStyles();
  const picker = useRef(null);
  const layouts = useRef({});
  const animated = !useReducedMotion();
  const parameters = [...essentials, ...extras];

  // The picker turns to the picked chip, or to the first of the extras as they appear.
  const [aim, setAim] = useState({ active, extra: extras[0], at: active });
  if (aim.active !== active || aim.extra !== extras[0]) {
    setAim({ active, extra: extras[0], at: (!aim.extra && extras[0]) || active });
  }
  const shownColumn = Math.floor(parameters.indexOf(aim.at) / rows);

  // Centring the picked chip shows that there are more to either side.
  const centre = useCallback((column, options) => {
    const { [column]: chip, picker: whole } = layouts.current;
    if (!chip || !whole) return;
    picker.current?.scrollTo({
      x: Math.max(0, chip.x + (chip.width - whole.width) / 2),
      ...options,
    });
  }, []);
  useEffect(() => centre(shownColumn, { animated }), [shownColumn, animated, centre]);

  const measure =
    (part) =>
    ({ nativeEvent: { layout } }) => {
      const hasAppeared = !layouts.current[part]?.width;
      layouts.current[part] = layout;
      if (hasAppeared) centre(shownColumn, { animated: false });
    };

  return (
    <>
      <View style={[styles.row, isCramped && styles.hidden]}>
        <Strip ref={picker} onLayout={measure("picker")}>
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
        {moreButton && (
          <StripButton
            caption={t(extras.length > 0 ? "editor:inspector.less" : "editor:inspector.more")}
            icon={extras.length > 0 ? "chevron-back" : "options-outline"}
            {...moreButton}
          />
        )}
      </View>
      <View key={active.id} style={!isCramped && styles.control}>
        <ParameterControl inDeck labelled={isCramped} {...controlOf(active)} />
        {active.field.type === "number" && !isCramped && <ParameterRuler {...controlOf(active)} />}
      </View>
    </>
  );
}
