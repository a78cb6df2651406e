import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import Button from "../Button.jsx";
import useStyles from "./library.styles.js";

/** Across the page on a phone, and small enough for the bar on a wide screen. */
export default function StartButtons({ onCreate, onImport }) {
  const styles = useStyles();
  const shared = { compact: useTheme().wide, style: styles.startButton };
  return (
    <View style={styles.startButtons}>
      <Button
        kind="primary"
        label={t("library:newScheme")}
        icon="add"
        onPress={onCreate}
        {...shared}
      />
      <Button label={t("library:importJson")} icon="enter-outline" onPress={onImport} {...shared} />
    </View>
  );
}
