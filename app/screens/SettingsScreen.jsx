import { useDispatch } from "react-redux";

import { t } from "../../modules/text/index.js";
import Column from "../components/Column.jsx";
import Icon from "../components/Icon.jsx";
import LanguageRow from "../components/LanguageRow.jsx";
import BackupSection from "../components/library/BackupSection.jsx";
import Row from "../components/Row.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import Section from "../components/Section.jsx";
import Segmented from "../components/Segmented.jsx";
import { useLanguage } from "../context/LanguageContext.jsx";
import { useMessages } from "../context/MessagesContext.jsx";
import { settingChoices, useSetting } from "../hooks/useSetting.js";
import { resetProgress } from "../store/persistence/allThings.js";
import { reasonFor } from "../utils/library/storageFailure.js";

function ChoiceRow({ setting, icon }) {
  const [value, setValue] = useSetting(setting);
  const title = t(`settings:names.${setting}`);
  return (
    <Row icon={icon} title={title}>
      <Segmented
        even
        label={title}
        choices={settingChoices(setting)}
        value={value}
        onChange={setValue}
      />
    </Row>
  );
}

export default function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { ask, notify, warn } = useMessages();
  const [, setDismissedHints] = useSetting("dismissedHints");
  // This screen is reworded in place, so that the focus stays on its row.
  useLanguage();

  const showHints = () => {
    setDismissedHints([]);
    notify(t("settings:hints.done"));
  };

  async function confirmReset() {
    const isSure = await ask({
      title: t("settings:reset.question"),
      message: t("settings:reset.message"),
      choices: [
        { label: t("settings:reset.keep"), value: false },
        { label: t("settings:reset.confirm"), value: true, kind: "danger" },
      ],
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
          <ChoiceRow setting="textScale" icon="text-outline" />
          <ChoiceRow setting="angleUnit" icon="compass-outline" />
          <ChoiceRow setting="lengthUnit" icon="resize-outline" />
          <ChoiceRow setting="signConvention" icon="calculator-outline" />
          <ChoiceRow setting="wavelengthDisplay" icon="color-filter-outline" />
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
