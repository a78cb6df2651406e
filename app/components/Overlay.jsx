import { KeyboardAvoidingView, Modal, Pressable, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useStyles from "./Overlay.styles.js";

const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];

/** A panel over a dimmed page, closed by Escape, Back or a tap outside. */
export default function Overlay({ label, docked, onClose, style, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={useReducedMotion() ? "none" : "fade"}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, { marginTop: insets.top }, docked && styles.docked]}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.panel, docked && { paddingBottom: insets.bottom }, style]}
          >
            {children}
          </View>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
