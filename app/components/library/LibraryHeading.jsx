import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useBackup } from "../../hooks/library/useBackup.js";
import Button from "../Button.jsx";
import Text from "../Text.jsx";
import useStyles from "./library.styles.js";

export default function LibraryHeading() {
  const styles = useStyles();
  const { backUp, isBusy } = useBackup();
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.headingTitle}>
        {t("library:heading")}
      </Text>
      <Button
        compact
        kind="quiet"
        label={t(isBusy ? "library:exporting" : "library:exportAll")}
        icon="archive-outline"
        onPress={backUp}
      />
    </View>
  );
}
