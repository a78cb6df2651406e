import { useDispatch } from "react-redux";

import { t } from "../../modules/text/index.js";
import ChoiceRow from "../components/ChoiceRow.jsx";
import Column from "../components/Column.jsx";
import Icon from "../components/Icon.jsx";
import LanguageRow from "../components/LanguageRow.jsx";
import BackupSection from "../components/library/BackupSection.jsx";
import Row from "../components/Row.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import Section from "../components/Section.jsx";
import { useLanguage } from "../context/LanguageContext.jsx";
import { useMessages } from "../context/MessagesContext.jsx";
import { useConfirm } from "../hooks/useConfirm.js";
import { settingChoices, useSetting } from "../hooks/useSetting.js";
import { resetProgress } from "../store/persistence/allThings.js";
import { reasonFor } from "../utils/reasonFor.js";

function SettingRow({ setting, icon }) {
  const [value, onChange] = useSetting(setting);
  const title = t(`settings:names.${setting}`);
  return <ChoiceRow even choices={settingChoices(setting)} {...{ icon, title, value, onChange }} />;
}

export default function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { notify, warn } = useMessages();
  const confirm = useConfirm();
  const [, setDismissedHints] = useSetting("dismissedHints");
  // This screen is reworded in place, so that the focus stays on its row.
  useLanguage();

  const showHints = () => {
    setDismissedHints([]);
    notify(t("settings:hints.done"));
  };

  async function confirmReset() {
    const isSure = await confirm({
      title: t("settings:reset.question"),
      message: t("settings:reset.message"),
      action: t("settings:reset.confirm"),
      cancel: t("settings:reset.keep"),
    });
    if (!isSure) return;
    try {
      await dispatch(resetProgress());
      notify(t("settings:reset.done"));
    } catch (error) {
      warn(t("settings:reset.failed", { reason: reasonFor(error) }));
    }
  }

  return (
    <Screen tab>
      <ScreenBar tab title={t("shell:titles.settings")} />
      <Column>
        <Section title={t("settings:sections.display")}>
          <LanguageRow />
          <SettingRow setting="textScale" icon="text-outline" />
          <SettingRow setting="angleUnit" icon="compass-outline" />
          <SettingRow setting="lengthUnit" icon="resize-outline" />
          <SettingRow setting="signConvention" icon="calculator-outline" />
          <SettingRow setting="wavelengthDisplay" icon="color-filter-outline" />
        </Section>
        <BackupSection />
        <Section title={t("settings:sections.afresh")}>
          <Row icon="bulb-outline" title={t("settings:hints.title")} onPress={showHints} />
          <Row
            icon="refresh-outline"
            tone="danger"
            title={t("settings:reset.title")}
            onPress={confirmReset}
          />
        </Section>
        <Section title={t("shell:appName")}>
          <Row
            icon="information-circle-outline"
            title={t("shell:titles.about")}
            detail={t("settings:about.detail")}
            trailing={<Icon name="chevron-forward" tone="faint" small />}
            onPress={() => navigation.navigate("about")}
          />
        </Section>
      </Column>
    </Screen>
  );
}
