import { useState } from "react";
import { View } from "react-native";

import Icon from "../Icon.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import Sheet from "../Sheet.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./Picker.styles.js";

/** One choice of many, made in a sheet. `choices` is a list of `{key, name}`. */
export default function Picker({ label, choices, value, onChange, style }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const current = choices.find(({ key }) => key === value).name;
  const choose = (key) => {
    setOpen(false);
    onChange(key);
  };
  return (
    <>
      <Touchable
        aria-label={`${label}: ${current}`}
        aria-haspopup="dialog"
        style={[styles.button, style]}
        onPress={() => setOpen(true)}
      >
        <View style={styles.words}>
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
              {choices.map(({ key, name }) => (
                <Row
                  key={key}
                  role="radio"
                  aria-checked={key === value}
                  title={name}
                  trailing={key === value && <Icon name="checkmark" tone="accent" />}
                  onPress={() => choose(key)}
                />
              ))}
            </Section>
          </View>
        </Sheet>
      )}
    </>
  );
}
