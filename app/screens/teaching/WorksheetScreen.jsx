import { ScrollView, useWindowDimensions, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import Button from "../../components/Button.jsx";
import Loading from "../../components/Loading.jsx";
import Screen from "../../components/Screen.jsx";
import ScreenBar from "../../components/ScreenBar.jsx";
import PagePreview from "../../components/worksheet/PagePreview.jsx";
import useStyles from "../../components/worksheet/worksheet.styles.js";
import WorksheetForm from "../../components/worksheet/WorksheetForm.jsx";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useWorksheet } from "../../hooks/worksheet/useWorksheet.js";
import { useShortcuts } from "../../hooks/useShortcuts.js";
import { withSharedScheme } from "./withSharedScheme.jsx";

function Actions({ worksheet: { sheet, isSending, print, sharePdf } }) {
  const styles = useStyles();
  const disabled = sheet.cutAtLines !== null;
  const action = { disabled, "aria-busy": isSending, style: styles.fill };
  useShortcuts({ "mod+p": () => disabled || print() });
  return (
    <View style={styles.actions}>
      {sharePdf && (
        <Button
          {...action}
          icon="share-outline"
          label={t("present:worksheet.pdf")}
          onPress={sharePdf}
        />
      )}
      <Button
        {...action}
        kind="primary"
        icon="print-outline"
        label={t(sharePdf ? "present:worksheet.print" : "present:worksheet.printOrPdf")}
        onPress={print}
      />
    </View>
  );
}

function WorksheetMaker({ scheme }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const worksheet = useWorksheet(scheme);
  const { sheet, isFinal } = worksheet;
  // A keyboard can make a narrow window wider than it is high.
  const beside = useTheme().wide && width > height;
  return (
    <Screen>
      <ScreenBar title={t("shell:titles.worksheet")} />
      {sheet ? (
        <View style={[styles.fill, beside && styles.row]}>
          <PagePreview sheet={sheet} isBusy={!isFinal} />
          <View style={beside ? styles.panelBeside : styles.panelBelow}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
              <WorksheetForm worksheet={worksheet} />
            </ScrollView>
            <Actions worksheet={worksheet} />
          </View>
        </View>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

export default withSharedScheme(WorksheetMaker);
