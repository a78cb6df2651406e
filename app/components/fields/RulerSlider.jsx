import { useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { fieldProblem } from "../../../modules/kinds/index.js";
import { formatAmount, say, shownUnit, t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useAfterTyping } from "../../context/TypingContext.jsx";
import { useNoFling } from "../../hooks/useNoFling.js";
import { useOnUnmount } from "../../hooks/useOnUnmount.js";
import { useUnits } from "../../hooks/useUnits.js";
import { describeValue } from "../../utils/fields/describeValue.js";
import { refusalOf } from "../../utils/fields/readNumber.js";
import { fineStep, nudged, ticked, tickStep } from "../../utils/fields/ruler.js";
import { createSignal, deriveSignal } from "../../utils/signals.js";
import useStyles from "./fields.styles.js";
import NudgeButton from "./NudgeButton.jsx";
import RulerTicks from "./RulerTicks.jsx";
import RulerTrack from "./RulerTrack.jsx";

const KEY_TICKS = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
};
const ACTION_TICKS = { increment: 1, decrement: -1 };
const ACTIONS = Object.keys(ACTION_TICKS).map((name) => ({ name }));

/**
 * A ticked ruler that slides under a needle, between two fine-nudge buttons, for a number `field`
 * as in modules/kinds. `onChange(value)` may refuse a value by returning the reason, and the ruler
 * then stops at the last one that is taken. Changes outside a scrub are nudges; `onProblem` hears
 * why one at the end of the scale did nothing. During a drag elsewhere, a signal `live` may hold a later value.
 */
export default function RulerSlider({
  field,
  value,
  live,
  label = say(field.label),
  disabled,
  style,
  onChange,
  onProblem,
  onScrubStart,
  onScrubEnd,
  onScrubCancel = onScrubEnd,
}) {
  const styles = useStyles();
  const { haptics } = useServices();
  const units = useUnits();
  // During a scrub: its `step`, and a signal of the value under the `needle`, which `value` trails.
  const [held, setHeld] = useState(null);
  const scrub = useRef(null);
  const ruler = useRef(null);
  useNoFling(ruler);
  const step = held?.step ?? tickStep(field, value, units);
  const { symbol, size: unitSize } = shownUnit(field.unit, units);
  const inShownUnit = (amount) => amount && amount / unitSize;
  const followed = useMemo(
    () => live && deriveSignal(live, (latest = value) => latest && latest / unitSize),
    [live, value, unitSize],
  );

  const offer = (next) => {
    if (fieldProblem(field, next) || typeof onChange(next) === "string") return false;
    if (next !== value) haptics.tick();
    scrub.current?.needle.set(inShownUnit(next));
    return true;
  };

  const startScrub = useAfterTyping(() => {
    const needle = createSignal(inShownUnit(value));
    scrub.current = { from: value, anchor: null, ticks: 0, needle };
    setHeld({ step, needle });
    onScrubStart?.();
  });

  const slide = (position) => {
    const { current } = scrub;
    if (!current) return;
    current.anchor ??= position;
    let ticks = Math.round(current.anchor - position);
    while (ticks !== current.ticks && !offer(ticked(field, current.from, ticks, step))) {
      ticks += Math.sign(current.ticks - ticks);
    }
    current.ticks = ticks;
  };

  const finishScrub = (tell) => {
    if (!scrub.current) return;
    scrub.current = null;
    setHeld(null);
    tell?.();
  };
  useOnUnmount(() => finishScrub(onScrubEnd));

  const moveBy = useAfterTyping((ticks) => !disabled && offer(ticked(field, value, ticks, step)));
  const nudge = (sign) => {
    const amount = sign * fineStep(field, value, units);
    const next = nudged(field, value, amount);
    if (next === value) onProblem?.(refusalOf(field, value + amount, units));
    else offer(next);
  };

  const moveByKey = (event) => {
    if (!KEY_TICKS[event.key]) return;
    event.preventDefault();
    moveBy(KEY_TICKS[event.key] * (event.shiftKey ? 10 : 1));
  };

  return (
    <View style={[styles.row, style]}>
      <NudgeButton
        label={t("editor:field.decrease", { label })}
        icon="remove"
        disabled={disabled}
        onNudge={() => nudge(-1)}
      />
      <View
        ref={ruler}
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACTIONS}
        aria-label={t("editor:field.ruler", { label })}
        aria-disabled={disabled}
        aria-valuenow={Math.round(value ?? 0)}
        aria-valuetext={
          value === null ? describeValue(field, value) : formatAmount(value, field.unit, units)
        }
        tabIndex={disabled ? -1 : 0}
        onAccessibilityAction={({ nativeEvent }) => moveBy(ACTION_TICKS[nativeEvent.actionName])}
        onKeyDown={moveByKey}
        style={[styles.ruler, disabled && styles.disabled]}
      >
        <View aria-hidden style={styles.window}>
          <RulerTicks
            value={inShownUnit(value)}
            live={held?.needle ?? followed}
            step={step / unitSize}
            min={field.min / unitSize}
            max={field.max / unitSize}
            suffix={symbol === "°" ? "°" : ""}
          />
          <RulerTrack
            disabled={disabled}
            onStart={startScrub}
            onSlide={slide}
            onEnd={() => finishScrub(onScrubEnd)}
            onCancel={() => finishScrub(onScrubCancel)}
          />
        </View>
      </View>
      <NudgeButton
        label={t("editor:field.increase", { label })}
        icon="add"
        disabled={disabled}
        onNudge={() => nudge(1)}
      />
    </View>
  );
}
