import { View } from "react-native";

import { formatAmount, formatShare, say, t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Button from "../Button.jsx";
import Text from "../Text.jsx";
import useStyles from "./picture.styles.js";

/** A held exposure is of no more use this many stops too bright, or too dark. */
const USEFUL_STOPS = [-4, 1.5];

function figuresOf({ isUpright, widthMm, widthDeg, share, finding }, units) {
  const hasWay = isUpright !== undefined && finding.id !== "noRealImage";
  return Object.entries({
    way: hasWay && t(isUpright ? "picture:figures.upright" : "picture:figures.inverted"),
    width: widthMm && formatAmount(widthMm, "mm", units, { digits: 3 }),
    angle: widthDeg && formatAmount(widthDeg, "deg", units, { digits: 2 }),
    share: share && formatShare(share),
  }).filter(([, value]) => value);
}

/** A picture's figures, what it shows or why there is none, and what would help. */
export default function Findings({ picture, onAdd, onResetExposure }) {
  const styles = useStyles();
  const units = useUnits();
  const figures = figuresOf(picture, units);
  const remedies = [
    ...(onAdd ? picture.remedies : []).map((id) => [id, "add", () => onAdd(id)]),
    ...(picture.stops < USEFUL_STOPS[0] || picture.stops > USEFUL_STOPS[1]
      ? [["exposure", "contrast-outline", onResetExposure]]
      : []),
  ];
  return (
    <View style={styles.findings}>
      {figures.length > 0 && (
        <View style={styles.figures}>
          {figures.map(([id, value]) => (
            <View key={id} accessible style={styles.figure}>
              <Text variant="strong" numeric>
                {value}
              </Text>
              <Text variant="caption" tone="faint" style={styles.centred}>
                {t(`picture:figures.${id}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
      <Text variant="detail" tone="prose" aria-live="polite" style={styles.note}>
        {say(picture.note, units)}
      </Text>
      {remedies.length > 0 && (
        <View style={styles.remedies}>
          {remedies.map(([id, icon, act]) => (
            <Button
              key={id}
              compact
              icon={icon}
              label={t(`picture:remedies.${id}`)}
              onPress={() => act()}
            />
          ))}
        </View>
      )}
    </View>
  );
}
