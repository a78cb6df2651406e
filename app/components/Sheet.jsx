import { ScrollView } from "react-native";

import { useShownMessages } from "../context/MessagesContext.jsx";
import { useTheme } from "../context/ThemeContext.jsx";
import Dialog from "./Dialog.jsx";
import IconButton from "./IconButton.jsx";
import Overlay from "./Overlay.jsx";
import useStyles from "./Sheet.styles.js";
import TitleBar from "./TitleBar.jsx";

function OpenSheet({ title, onClose, children }) {
  const styles = useStyles();
  const { wide } = useTheme();
  const { notice, problems, question } = useShownMessages(true);
  return (
    <Overlay
      label={title}
      docked={!wide}
      above={question && <Dialog {...question} />}
      onClose={onClose}
      style={wide ? styles.centred : styles.docked}
    >
      <TitleBar title={title} notice={notice} problems={problems}>
        <IconButton label="Close" icon="close" tone="muted" onPress={onClose} />
      </TitleBar>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Overlay>
  );
}

/** A scrolling panel: docked to the bottom of a phone, centred on a wide screen. */
export default function Sheet({ visible = true, ...sheet }) {
  return visible ? <OpenSheet {...sheet} /> : null;
}
