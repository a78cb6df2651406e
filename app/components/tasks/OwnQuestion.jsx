import { View } from "react-native";

import { STEP_LIMITS } from "../../../modules/steps/index.js";
import { t } from "../../../modules/text/index.js";
import TextField from "../TextField.jsx";
import ToggleRow from "../ToggleRow.jsx";
import useStyles from "./tasks.styles.js";
import TickRow from "../TickRow.jsx";

/** A choice whose options the teacher writes, for whatever Sundog does not propose. */
export default function OwnQuestion({ own, onChange }) {
  const styles = useStyles();
  const changer = (name) => (value) => onChange({ [name]: value });
  return (
    <>
      <TickRow
        title={(!own.isOn && own.prompt) || t("tasks:own.title")}
        detail={t("tasks:kinds.choose")}
        value={own.isOn}
        onChange={changer("isOn")}
      />
      {own.isOn && (
        <View>
          {["prompt", "right", "wrong"].map((name) => (
            <TextField
              key={name}
              multiline={name !== "right"}
              label={t(`tasks:own.${name}`)}
              value={own[name]}
              maxLength={STEP_LIMITS.textLength}
              style={styles.editor}
              inputStyle={name !== "right" && styles.lines}
              onChangeText={changer(name)}
            />
          ))}
          <ToggleRow title={t("tasks:own.isLit")} value={own.isLit} onChange={changer("isLit")} />
        </View>
      )}
    </>
  );
}
