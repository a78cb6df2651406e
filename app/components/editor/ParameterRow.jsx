import { memo, useState } from "react";
import { View } from "react-native";

import { say, t } from "../../../modules/text/index.js";
import { describeValue } from "../../utils/fields/describeValue.js";
import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import { isFewChoices } from "./ChoiceControl.jsx";
import useStyles from "./inspector.styles.js";
import { ParameterControl } from "./ParameterControl.jsx";

/** One parameter in a side panel. A long list of choices stays folded until it is asked for. */
export default memo(function ParameterRow({ isActive, ...props }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const { parameter, value, onPick } = props;
  const { field } = parameter;
  const control = <ParameterControl {...props} />;
  const hasRuler = isActive && field.type === "number";
  const label = (
    <Text variant="detail" tone={hasRuler ? "accent" : "muted"}>
      {say(field.label)}
    </Text>
  );

  if (field.type === "toggle") return control;
  if (field.type === "number") {
    return (
      <View style={styles.parameterRow}>
        {/* Lets a finger hand the ruler this number without raising the keyboard. */}
        <Touchable tabIndex={-1} style={styles.label} onPress={() => onPick(parameter)}>
          {label}
        </Touchable>
        <View style={styles.value}>{control}</View>
      </View>
    );
  }
  if (field.type !== "choice" || isFewChoices(field)) {
    return (
      <View style={styles.stack}>
        {label}
        {control}
      </View>
    );
  }

  const chosen = describeValue(field, value);
  return (
    <>
      <View style={styles.parameterRow}>
        <View style={styles.label}>{label}</View>
        <Touchable
          aria-label={t("common:labelled", { label: say(field.label), value: chosen })}
          aria-expanded={isOpen}
          style={[styles.value, styles.fold]}
          onPress={() => setOpen(!isOpen)}
        >
          <Text numberOfLines={1} style={styles.fill}>
            {chosen}
          </Text>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} tone="muted" small />
        </Touchable>
      </View>
      {isOpen && control}
    </>
  );
});
