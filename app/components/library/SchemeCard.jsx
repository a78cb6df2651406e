import { memo, useRef } from "react";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useOpenInStudio } from "../../hooks/library/useOpenInStudio.js";
import { savedSchemes } from "../../store/library/savedSchemes.js";
import { describeScheme, entryName } from "../../utils/library/listing.js";
import Card, { pictureSize } from "../Card.jsx";
import Icon from "../Icon.jsx";
import IconButton from "../IconButton.jsx";
import Text from "../Text.jsx";
import SavedPreview from "./SavedPreview.jsx";
import useStyles from "./library.styles.js";

function SchemeCard({ entry, today, width, onActions }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const open = useOpenInStudio();
  const wasHeld = useRef(false);
  const { item: scheme } = savedSchemes.contentOf(entry);
  const name = entryName(entry);
  const detail = scheme ? describeScheme(scheme, today) : t("library:card.cannotOpen");

  function showActions(event) {
    event.preventDefault();
    wasHeld.current = true;
    haptics.tick();
    onActions(entry.id);
  }

  return (
    <View style={styles.cardCell}>
      <Card
        testID="scheme-card"
        aria-label={t("library:card.spoken", { name, detail })}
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
        <View style={styles.cardWords}>
          <Text variant="strong" style={styles.cardName}>
            {name}
          </Text>
          <Text variant="caption" tone={scheme ? "faint" : "danger"}>
            {detail}
          </Text>
        </View>
      </Card>
      <IconButton
        label={t("library:card.actions", { name })}
        icon="ellipsis-horizontal"
        tone="muted"
        onPress={showActions}
        style={[styles.cardActions, { top: pictureSize(width).height }]}
      />
    </View>
  );
}

export default memo(SchemeCard);
