import { createContext, useContext, useState } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "../context/ServicesContext.js";
import { useTaps } from "../context/TapsContext.jsx";
import useStyles from "./overlays.styles.js";
import SecondTapCover from "./SecondTapCover.jsx";

const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];

// When two modals close together, iOS dismisses only the upper one, and the lower blocks the app
// for good. So there, an overlay above another is drawn in the same modal.
const SharesModal = createContext(false);

/** False until a modal shows, since Android raises no keyboard for a field focused before then. */
export const KeyboardReady = createContext(true);

/** A panel over a dimmed page, closed by Escape, Back or a tap outside. Another may lie `above`. */
export default function Overlay({ label, docked, above, onClose, style, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Asking Reanimated would bring all of it into the first download.
  const isInstant = useServices().display.reducesMotion();
  const taps = useTaps();
  const [hasWindow, setHasWindow] = useState(Platform.OS !== "android");
  const sharesModal = useContext(SharesModal);

  const layer = (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View style={[styles.stage, { marginTop: insets.top }, docked && styles.docked]}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, docked && { paddingBottom: insets.bottom }, style]}
        >
          {children}
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => taps.accept(event) && onClose()}
          style={styles.outside}
        />
      </View>
    </KeyboardAvoidingView>
  );

  if (sharesModal) {
    return (
      <View accessibilityViewIsModal aria-label={label} style={styles.above}>
        {layer}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isInstant ? "none" : "fade"}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
      onShow={() => setHasWindow(true)}
    >
      <KeyboardReady value={hasWindow}>{layer}</KeyboardReady>
      <SharesModal value={Platform.OS === "ios"}>{above}</SharesModal>
      <SecondTapCover />
    </Modal>
  );
}
