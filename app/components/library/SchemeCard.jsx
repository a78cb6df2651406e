import { memo, useRef } from "react";
import { View } from "react-native";

import { useServices } from "../../context/ServicesContext.js";
import { useOpenInStudio } from "../../hooks/library/useOpenInStudio.js";
import { contentOf } from "../../store/library/entries.js";
import { describeScheme } from "../../utils/library/library.js";
import Card, { pictureSize } from "../Card.jsx";
import Icon from "../Icon.jsx";
import IconButton from "../IconButton.jsx";
import Text from "../Text.jsx";
import SavedPreview from "./SavedPreview.jsx";
import useStyles from "./SchemeCard.styles.js";

function SchemeCard({ entry, width, onActions }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const open = useOpenInStudio();
  const wasHeld = useRef(false);
  const { scheme } = contentOf(entry);
  const detail = scheme ? describeScheme(scheme) : "Cannot be opened";

  function showActions(event) {
    event.preventDefault();
    wasHeld.current = true;
    haptics.tick();
    onActions(entry.id);
  }

  return (
    <View style={styles.cell}>
      <Card
        testID="scheme-card"
        aria-label={`${entry.name}, ${detail}`}
        width={width}
        onPress={scheme ? () => open(scheme, { saved: true }) : showActions}
        onLongPress={showActions}
        onContextMenu={showActions}
        onTouchStart={() => (wasHeld.current = false)}
        // A browser would take the lifting finger for a tap on the sheet that is now under it.
        onTouchEnd={(event) => wasHeld.current && event.preventDefault()}
      >
        {scheme ? (
          <SavedPreview scheme={scheme} path={entry.previewPng} {...pictureSize(width)} />
        ) : (
          <View style={[styles.noPicture, pictureSize(width)]}>
            <Icon name="alert-circle-outline" tone="danger" />
          </View>
        )}
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {entry.name}
          </Text>
          <Text variant="caption" tone={scheme ? "faint" : "danger"}>
            {detail}
          </Text>
        </View>
      </Card>
      <IconButton
        label={`Actions for ${entry.name}`}
        icon="ellipsis-horizontal"
        tone="muted"
        onPress={showActions}
        style={[styles.more, { top: pictureSize(width).height }]}
      />
    </View>
  );
}

export default memo(SchemeCard);
