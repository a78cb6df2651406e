import { View } from "react-native";

import Button from "../Button.jsx";
import Text from "../Text.jsx";
import useStyles from "./LibraryHeading.styles.js";

export default function LibraryHeading({ onExportAll }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        Your schemes
      </Text>
      <Button
        compact
        kind="quiet"
        label="Export all"
        icon="archive-outline"
        onPress={onExportAll}
      />
    </View>
  );
}
