import { createContext, useContext } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import DoubleTapGuard from "./DoubleTapGuard.jsx";
import useStyles from "./Overlay.styles.js";

const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];

// When two modals close together, iOS dismisses only the upper one, and the lower blocks the app
// for good. So there, an overlay above another is drawn in the same modal.
const SharesModal = createContext(false);

/** A panel over a dimmed page, closed by Escape, Back or a tap outside. Another may lie `above`. */
export default function Overlay({ label, docked, above, onClose, style, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInstant = useReducedMotion();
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
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        <DoubleTapGuard />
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
    >
      {layer}
      <SharesModal value={Platform.OS === "ios"}>{above}</SharesModal>
    </Modal>
  );
}
