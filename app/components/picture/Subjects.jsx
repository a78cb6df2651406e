import { ActivityIndicator, ScrollView, View } from "react-native";

import { SUBJECTS } from "../../../modules/imaging/index.js";
import { t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useComputed } from "../../hooks/compute/useComputed.js";
import { useOwnPicture } from "../../hooks/picture/useOwnPicture.js";
import { PIXEL_FORMAT } from "../../utils/pixelFormat.js";
import Icon from "../Icon.jsx";
import PixelView from "../PixelView.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./picture.styles.js";

const THUMBNAILS = { size: 112, format: PIXEL_FORMAT };
const UNDRAWN = SUBJECTS.map((id) => ({ id }));

/** With `isChosen` it is one of the choices; without, a plain button. */
function Tile({ caption, pixels, isChosen, children, ...press }) {
  const styles = useStyles();
  return (
    <Touchable
      role={isChosen === undefined ? "button" : "radio"}
      aria-checked={isChosen}
      ticks
      style={styles.tile}
      {...press}
    >
      <View style={[styles.thumbnail, isChosen && styles.chosen]}>
        {pixels ? <PixelView pixels={pixels} style={styles.cover} /> : children}
      </View>
      <Text variant="caption" tone={isChosen ? "accent" : "muted"} numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}

/** The drawings and the user's own picture: in a row that scrolls, or one that `wraps`. */
export default function Subjects({ chosenId, wraps, onChoose }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { value: drawings = UNDRAWN } = useComputed("subjectThumbnails", THUMBNAILS, { restMs: 0 });
  const own = useOwnPicture(onChoose);
  const yours = own.jpegs && {
    id: "own",
    subject: own.jpegs,
    pixels: { uri: `data:image/jpeg;base64,${own.jpegs.small}` },
  };

  const tiles = (
    <View
      role="radiogroup"
      aria-label={t("picture:subjects.label")}
      style={[styles.tiles, wraps && styles.wrapping]}
    >
      {[...drawings, ...(yours ? [yours] : [])].map(({ id, subject = id, pixels }) => (
        <Tile
          key={id}
          caption={t(`picture:subjects.${id}`)}
          pixels={pixels}
          isChosen={id === chosenId}
          onPress={() => onChoose(subject)}
        />
      ))}
      <Tile
        caption={t("picture:file.choose")}
        aria-label={t("picture:file.chooseLabel")}
        disabled={own.isReading}
        onPress={own.choose}
      >
        {own.isReading ? (
          <ActivityIndicator color={colors.muted} />
        ) : (
          <Icon name="folder-open-outline" tone="muted" />
        )}
      </Tile>
      {chosenId === "own" && (
        <Tile
          caption={t("picture:file.remove")}
          aria-label={t("picture:file.removeLabel")}
          onPress={own.remove}
        >
          <Icon name="trash-outline" tone="muted" />
        </Tile>
      )}
    </View>
  );
  return wraps ? (
    tiles
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {tiles}
    </ScrollView>
  );
}
