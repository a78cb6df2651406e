import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useLayoutEffect } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "../../modules/text/index.js";
import { useMessages, useShownMessages } from "../context/MessagesContext.jsx";
import { useTheme } from "../context/ThemeContext.jsx";
import Dialog from "./Dialog.jsx";
import IconButton from "./IconButton.jsx";
import Overlay from "./Overlay.jsx";
import useStyles from "./overlays.styles.js";
import TitleBar from "./TitleBar.jsx";

/** A sheet would otherwise stay over the screen that a link or the browser's Back brings. */
function useCloseWithScreen(onClose) {
  const navigation = useNavigation();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const stops = ["blur", "beforeRemove"].map((event) =>
      navigation.addListener(event, () => close()),
    );
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
}

function OpenSheet({ title, fills, onClose, children }) {
  const styles = useStyles();
  const { wide } = useTheme();
  const { notice, problems, question } = useShownMessages(true);
  const { left, right } = useSafeAreaInsets();
  const usual = wide ? styles.centredSheet : styles.dockedSheet;
  useCloseWithScreen(onClose);
  // News from before would stand in place of its title.
  const { endNotice } = useMessages();
  useLayoutEffect(endNotice, [endNotice]);
  return (
    <Overlay
      label={title}
      docked={fills || !wide}
      above={question && <Dialog {...question} />}
      onClose={onClose}
      style={fills ? [styles.fillingSheet, { paddingLeft: left, paddingRight: right }] : usual}
    >
      <TitleBar title={title} notice={notice} problems={problems}>
        <IconButton label={t("common:close")} icon="close" tone="muted" onPress={onClose} />
      </TitleBar>
      {fills ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.sheetContent}>
          {children}
        </ScrollView>
      )}
    </Overlay>
  );
}

/**
 * A scrolling panel: docked to the bottom of a phone, centred on a wide screen. One that `fills` the
 * window leaves scrolling to its children.
 */
export default function Sheet({ visible = true, ...sheet }) {
  return visible ? <OpenSheet {...sheet} /> : null;
}
