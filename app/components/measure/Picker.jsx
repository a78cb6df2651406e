import { useState } from "react";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import Icon from "../Icon.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import Sheet from "../Sheet.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./measure.styles.js";

/** One choice of many, made in a sheet. `choices` is a list of `{id, name}`. */
export default function Picker({ label, choices, value, onChange, style }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const current = choices.find(({ id }) => id === value).name;
  const choose = (id) => {
    setOpen(false);
    onChange(id);
  };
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
          <Text variant="strong" numberOfLines={1}>
            {current}
          </Text>
        </View>
        <Icon name="chevron-down" tone="muted" small />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            <Section>
              {choices.map(({ id, name }) => (
                <Row
                  key={id}
                  role="radio"
                  aria-checked={id === value}
                  title={name}
                  trailing={id === value && <Icon name="checkmark" tone="accent" />}
                  onPress={() => choose(id)}
                />
              ))}
            </Section>
          </View>
        </Sheet>
      )}
    </>
  );
}
