import { View } from "react-native";

import Icon from "./Icon.jsx";
import Row from "./Row.jsx";
import Section from "./Section.jsx";
import Sheet from "./Sheet.jsx";

/** One choice of many. Each of `choices` is `{id, name}`, and may have more props for its `row`. */
export default function ChoiceSheet({ label, choices, value, onChange, onClose }) {
  const choose = (id) => {
    onClose();
    onChange(id);
  };
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        <Section>
          {choices.map(({ id, name, row }) => (
            <Row
              key={id}
              role="radio"
              aria-checked={id === value}
              title={name}
              trailing={id === value && <Icon name="checkmark" tone="accent" />}
              onPress={() => choose(id)}
              {...row}
            />
          ))}
        </Section>
      </View>
    </Sheet>
  );
}
