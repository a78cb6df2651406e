import { ScrollView } from "react-native";

import { useTheme } from "../context/ThemeContext.jsx";
import IconButton from "./IconButton.jsx";
import Overlay from "./Overlay.jsx";
import useStyles from "./Sheet.styles.js";
import TitleBar from "./TitleBar.jsx";

/** A scrolling panel: docked to the bottom of a phone, centred on a wide screen. */
export default function Sheet({ visible = true, title, onClose, children }) {
  const styles = useStyles();
  const { wide } = useTheme();
  if (!visible) return null;
  return (
    <Overlay
      label={title}
      docked={!wide}
      onClose={onClose}
      style={wide ? styles.centred : styles.docked}
    >
      <TitleBar title={title}>
        <IconButton label="Close" icon="close" tone="muted" onPress={onClose} />
      </TitleBar>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Overlay>
  );
}
