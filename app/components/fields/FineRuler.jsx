import { useMemo, useState } from "react";
import { View } from "react-native";

import { say, t } from "../../../modules/text/index.js";
import { fineScalesOf, isJump, onFineScale } from "../../utils/fields/fineScales.js";
import { deriveSignal } from "../../utils/signals.js";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./fields.styles.js";
import RulerSlider from "./RulerSlider.jsx";

/**
 * A RulerSlider with a button that steps through the field's fine scales, if it has any. Like a
 * micrometer that has been zeroed, a fine scale counts from where the value stood.
 */
export default function FineRuler({ field, value, live, onChange, ...ruler }) {
  const styles = useStyles();
  const scales = fineScalesOf(field);
  const [{ scale, origin, last }, setFine] = useState({});
  if (scale && value !== last) {
    setFine({ scale, origin: isJump(scale, value - last) ? value : origin, last: value });
  }
  const fine = useMemo(() => scale && onFineScale(field, scale, origin), [field, scale, origin]);
  const liveOffset = useMemo(
    () => live && fine && deriveSignal(live, (latest = value) => fine.offsetOf(latest)),
    [live, fine, value],
  );

  const shown = fine
    ? {
        field: fine.field,
        value: fine.offsetOf(value),
        live: liveOffset,
        onChange: (offset) => onChange(fine.valueAt(offset)),
      }
    : { field, value, live, onChange };
  const label = say(field.label);
  return (
    <View style={styles.row}>
      <RulerSlider {...ruler} {...shown} style={styles.fill} />
      {scales.length > 0 && (
        <Touchable
          aria-label={
            scale
              ? t("editor:field.fineScaleIn", { label, unit: scale.unit })
              : t("editor:field.fineScale", { label })
          }
          disabled={ruler.disabled}
          repeats={scales.length > 1}
          ticks
          style={[styles.scale, scale && styles.fineScale]}
          onPress={() =>
            setFine({ scale: scales[scales.indexOf(scale) + 1], origin: value, last: value })
          }
        >
          <Text variant="control" tone={scale ? "accent" : "muted"}>
            {scale?.unit ?? t("editor:field.fine")}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
