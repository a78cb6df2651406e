import { View } from "react-native";

import { useTheme } from "../../context/ThemeContext.jsx";
import Button from "../Button.jsx";
import useStyles from "./StartButtons.styles.js";

/** Across the page on a phone, and small enough for the bar on a wide screen. */
export default function StartButtons({ onCreate, onImport }) {
  const styles = useStyles();
  const shared = { compact: useTheme().wide, style: styles.button };
  return (
    <View style={styles.buttons}>
      <Button kind="primary" label="New scheme" icon="add" onPress={onCreate} {...shared} />
      <Button label="Import JSON" icon="enter-outline" onPress={onImport} {...shared} />
    </View>
  );
}
