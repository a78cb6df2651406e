import { ScrollView, View } from "react-native";

import Button from "./Button.jsx";
import useStyles from "./Dialog.styles.js";
import Overlay from "./Overlay.jsx";
import Text from "./Text.jsx";

/** Open while mounted. `actions` are Button props; for a plain question use `ask` of useMessages. */
export default function Dialog({ title, message, actions, onClose, children }) {
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onClose} style={styles.dialog}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {message ? <Text tone="muted">{message}</Text> : null}
        {children}
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
}
