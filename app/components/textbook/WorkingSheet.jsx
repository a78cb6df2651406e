import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { settingChoices, useSetting } from "../../hooks/useSetting.js";
import Button from "../Button.jsx";
import SectionLabel from "../SectionLabel.jsx";
import Segmented from "../Segmented.jsx";
import Sheet from "../Sheet.jsx";
import useStyles from "./textbook.styles.js";
import WorkingCard from "./WorkingCard.jsx";

function SettingChoice({ setting }) {
  const styles = useStyles();
  const [value, onChange] = useSetting(setting);
  const label = t(`settings:names.${setting}`);
  return (
    <View style={styles.stack}>
      <SectionLabel>{label}</SectionLabel>
      <Segmented even choices={settingChoices(setting)} {...{ label, value, onChange }} />
    </View>
  );
}

/** Every Working in full, with the two settings that make them match the reader's own book. */
export default function WorkingSheet({ workings, solver, onHide, onClose }) {
  const hasSigns = workings.some(({ quantities }) => quantities.objectDistance);
  return (
    <Sheet title={t("textbook:strip.title")} onClose={onClose}>
      {workings.map((working) => (
        <WorkingCard key={working.id} working={working} solver={solver} />
      ))}
      {hasSigns && <SettingChoice setting="signConvention" />}
      {hasSigns && <SettingChoice setting="lengthUnit" />}
      {onHide && <Button kind="quiet" label={t("textbook:strip.hide")} onPress={onHide} />}
    </Sheet>
  );
}
