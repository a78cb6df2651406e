import { ScrollView, View } from "react-native";

import Button from "./Button.jsx";
import Overlay from "./Overlay.jsx";
import useStyles from "./overlays.styles.js";
import Text from "./Text.jsx";

/** A question from `ask` of useMessages. The screen or sheet that is in front mounts it. */
export default function Dialog({ title, message, choices, answer }) {
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={() => answer(null)} style={styles.dialog}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.dialogContent}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {message ? <Text tone="muted">{message}</Text> : null}
        <View style={styles.dialogActions}>
          {choices.map(({ value, ...button }) => (
            <Button key={button.label} onPress={() => answer(value)} {...button} />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
}
