import { useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { say, t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { usePicture, usePictureTaker } from "../../hooks/picture/usePictureTaker.js";
import { useUnits } from "../../hooks/useUnits.js";
import Icon from "../Icon.jsx";
import { LivePixels } from "../PixelView.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import FullPicture from "./FullPicture.jsx";
import useStyles from "./picture.styles.js";

/** One draft after another renders nothing, until they show something else. */
const stateOf = (picture) =>
  picture?.isFinal === false ? `${picture.note.key} ${Boolean(picture.pixels)}` : picture;

function Glimpse({ taker }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const units = useUnits();
  const picture = usePicture(taker.picture, stateOf);
  if (!picture) return <ActivityIndicator aria-label={t("picture:making")} color={colors.muted} />;
  const { pixels, note, isFinal } = picture;
  return (
    <View
      role="img"
      aria-label={say(note, units)}
      aria-busy={!isFinal}
      testID="picture-inset"
      style={styles.cover}
    >
      {pixels ? (
        <>
          <LivePixels of={taker.picture} style={styles.cover} />
          <Icon small name="expand-outline" style={styles.expand} />
        </>
      ) : (
        <>
          <Icon name="help-circle-outline" tone="muted" />
          <Text variant="caption" tone="muted" style={styles.centred}>
            {t("picture:none")}
          </Text>
        </>
      )}
    </View>
  );
}

export function Thumbnail({ taker, size, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t("picture:open")}
      style={[styles.inset, { width: size, height: size }]}
      onPress={onPress}
    >
      <Glimpse taker={taker} />
    </Touchable>
  );
}

/**
 * A small live picture beside a board, which opens to full size.
 *   elements             whole elements
 *   name                 for the exported file
 *   targetId, subject    what it starts with; without them, whatever suits the bench
 */
export default function PictureInset({ size, name, ...shown }) {
  const [isOpen, setOpen] = useState(false);
  const taker = usePictureTaker({ ...shown, isLarge: isOpen });
  return (
    <>
      <Thumbnail taker={taker} size={size} onPress={() => setOpen(true)} />
      {isOpen && (
        <FullPicture
          {...{ taker, name }}
          elements={shown.elements}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
