import { View } from "react-native";

import { isDrawn } from "../../../modules/steps/index.js";
import { t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useIsPresented } from "../../hooks/present/usePen.js";
import Button from "../Button.jsx";
import Chip from "../Chip.jsx";
import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Prose from "./Prose.jsx";
import useStyles from "./steps.styles.js";

export const partName = ({ text, kind, aim }, words) =>
  text ? words.before(text) : t(`steps:drawing.names.${(kind === "ray" && aim) || kind}`);

export function MarkIcon({ isRight, ...icon }) {
  return (
    <Icon
      name={isRight ? "checkmark-circle" : "alert-circle"}
      tone={isRight ? "success" : "accent"}
      {...icon}
    />
  );
}

/** Which part of a drawing is in hand, and how to draw it. `onSkip` serves whoever cannot draw. */
export default function DrawingParts({ play: { step, attempts }, words, drawing, onSkip }) {
  const styles = useStyles();
  const { hasMouse } = useServices().device;
  const isPresented = useIsPresented();
  const { sketch, parts, active, marks } = drawing.view;
  const isWhole = (i) => isDrawn(sketch.targets[i], parts[i]);
  const part = step.parts[active];
  const how = { key: isWhole(active) ? "steps:drawing.redraw" : `steps:drawing.how.${part.kind}` };
  const iconOf = (i) =>
    marks[i] ? (
      <MarkIcon small isRight={marks[i].isRight} />
    ) : (
      isWhole(i) && <Icon name="pencil" tone="muted" small />
    );
  return (
    <>
      <View aria-live="polite" style={[styles.inset, styles.instruction]}>
        <Text variant="strong">{partName(part, words)}</Text>
        <Prose
          text={attempts.at(-1)?.verdict.marks[active].feedback ?? how}
          say={words.after}
          variant="detail"
          tone="muted"
        />
      </View>
      {parts.length > 1 && (
        <View role="radiogroup" aria-label={t("steps:drawing.parts")} style={styles.row}>
          {step.parts.map((other, i) => (
            <Chip
              key={other.id}
              label={String(i + 1)}
              aria-label={t("common:labelled", { label: i + 1, value: partName(other, words) })}
              leading={iconOf(i)}
              selected={i === active}
              style={styles.part}
              onPress={() => drawing.pick(i)}
            />
          ))}
        </View>
      )}
      {hasMouse && !isPresented && (
        <Text variant="caption" tone="faint" style={styles.inset}>
          {t("steps:drawing.keys")}
        </Text>
      )}
      {onSkip && <Button compact kind="quiet" label={t("steps:drawing.skip")} onPress={onSkip} />}
    </>
  );
}
