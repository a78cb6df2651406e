import { useDispatch } from "react-redux";

import Column from "../components/Column.jsx";
import Icon from "../components/Icon.jsx";
import Row from "../components/Row.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import Section from "../components/Section.jsx";
import Segmented from "../components/Segmented.jsx";
import { useMessages } from "../context/MessagesContext.jsx";
import { useSetting } from "../hooks/useSetting.js";
import { progressReset } from "../store/progressSlice.js";
import { SETTING_CHOICES } from "../store/settingsSlice.js";

function ChoiceRow({ setting, ...row }) {
  const [value, setValue] = useSetting(setting);
  return (
    <Row {...row}>
      <Segmented
        even
        label={row.title}
        choices={SETTING_CHOICES[setting]}
        value={value}
        onChange={setValue}
      />
    </Row>
  );
}

export default function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { ask, notify } = useMessages();
  const [, setDismissedHints] = useSetting("dismissedHints");

  const showHints = () => {
    setDismissedHints([]);
    notify("Hints will show again");
  };

  async function resetProgress() {
    const isSure = await ask({
      title: "Reset puzzle progress?",
      message:
        "Every star, attempt and placed piece will be erased. Your schemes and settings stay.",
      choices: [
        { label: "Keep progress", value: false },
        { label: "Reset", value: true, kind: "danger" },
      ],
    });
    if (!isSure) return;
    dispatch(progressReset());
    notify("Progress reset");
  }

  return (
    <Screen tab>
      <ScreenBar tab title="Settings" />
      <Column>
        <Section title="Display">
          <ChoiceRow setting="textScale" icon="text-outline" title="Text size" />
          <ChoiceRow setting="angleUnit" icon="compass-outline" title="Angle units" />
          <ChoiceRow setting="lengthUnit" icon="resize-outline" title="Length units" />
          <ChoiceRow
            setting="wavelengthDisplay"
            icon="color-filter-outline"
            title="Wavelength display"
          />
        </Section>
        <Section title="Start afresh">
          <Row icon="bulb-outline" title="Show hints again" onPress={showHints} />
          <Row
            icon="refresh-outline"
            tone="danger"
            title="Reset progress"
            onPress={resetProgress}
          />
        </Section>
        <Section title="Sundog">
          <Row
            icon="information-circle-outline"
            title="About"
            detail="Engine, privacy and credits"
            trailing={<Icon name="chevron-forward" tone="faint" small />}
            onPress={() => navigation.navigate("about")}
          />
        </Section>
      </Column>
    </Screen>
  );
}
