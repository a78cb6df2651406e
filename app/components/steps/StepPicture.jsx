import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { say, t } from "../../../modules/text/index.js";
import { useComputed } from "../../hooks/compute/useComputed.js";
import { useUnits } from "../../hooks/useUnits.js";
import { PIXEL_FORMAT } from "../../utils/pixelFormat.js";
import PixelView from "../PixelView.jsx";
import Text from "../Text.jsx";
import useStyles from "./steps.styles.js";

const SIZE = 256;

/** It keeps the exposure and scale of the step's start, so that dimmer or larger looks so. */
export default function StepPicture({
  step,
  of: targetId,
  subject,
  isHeld = true,
  elements,
  meanwhile,
}) {
  const styles = useStyles();
  const units = useUnits();
  const wanted = useMemo(
    () => ({ targetId, subject, size: SIZE, format: PIXEL_FORMAT }),
    [targetId, subject],
  );
  const atStart = useMemo(
    () => (isHeld ? { ...wanted, elements: step.scheme.elements, isDraft: true } : null),
    [isHeld, wanted, step],
  );
  const first = useComputed("picture", atStart, { restMs: 0 }).value;
  const input = useMemo(
    () => (first || !isHeld ? { ...wanted, elements, hold: first?.hold } : null),
    [first, isHeld, wanted, elements],
  );
  const picture = useComputed("picture", input, { hasDraft: true }).value;
  if (!picture) return meanwhile;

  const caption = t(picture.isEye ? "steps:instruments.inEye" : "steps:instruments.onScreen");
  return (
    <View
      accessible
      role="img"
      aria-label={t("common:labelled", { label: caption, value: say(picture.note, units) })}
      style={styles.pictureRow}
    >
      <View style={styles.picture}>
        {picture.pixels && <PixelView pixels={picture.pixels} style={StyleSheet.absoluteFill} />}
      </View>
      <Text variant="detail" tone="muted" style={styles.shrinking}>
        {caption}
      </Text>
    </View>
  );
}
