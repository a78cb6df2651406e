import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { settingChoices, useSetting } from "../../hooks/useSetting.js";
import Segmented from "../Segmented.jsx";
import Text from "../Text.jsx";
import useStyles from "./steps.styles.js";

/** The setting by which an answer's sign is marked, where a learner cannot overlook it. */
export default function SignConvention() {
  const styles = useStyles();
  const [value, onChange] = useSetting("signConvention");
  const label = t("settings:names.signConvention");
  return (
    <View style={styles.setting}>
      <Text variant="detail" tone="muted" style={styles.inset}>
        {label}
      </Text>
      <Segmented choices={settingChoices("signConvention")} {...{ label, value, onChange }} />
    </View>
  );
}
