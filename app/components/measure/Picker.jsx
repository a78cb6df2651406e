import { useState } from "react";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import ChoiceSheet from "../ChoiceSheet.jsx";
import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./measure.styles.js";

/** One choice of many, made in a sheet. `choices` is a list of `{id, name}`. */
export default function Picker({ label, choices, value, onChange, style }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const current = choices.find(({ id }) => id === value).name;
  return (
    <>
      <Touchable
        aria-label={t("common:labelled", { label, value: current })}
        aria-haspopup="dialog"
        style={[styles.picker, style]}
        onPress={() => setOpen(true)}
      >
        <View style={styles.fill}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {current}
          </Text>
        </View>
        <Icon name="chevron-down" tone="muted" small />
      </Touchable>
      {isOpen && (
        <ChoiceSheet
          label={label}
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
