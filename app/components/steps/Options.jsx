import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import Icon from "../Icon.jsx";
import Touchable from "../Touchable.jsx";
import Prose from "./Prose.jsx";
import useStyles from "./steps.styles.js";

export default function Options({ play: { step, draft, attempts, changeDraft }, words }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t("steps:number.label")} style={styles.options}>
      {step.options.map(({ id, text }) => {
        const isChosen = id === draft.choice;
        const wasTried = attempts.some(({ answer }) => answer.choice === id);
        const icon = wasTried ? "close-circle-outline" : "radio-button-off";
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isChosen}
            disabled={wasTried}
            ticks
            style={[styles.option, isChosen && styles.chosen]}
            onPress={() => changeDraft({ choice: id })}
          >
            <Icon
              name={isChosen ? "radio-button-on" : icon}
              tone={isChosen ? "accent" : "faint"}
              small
            />
            <Prose text={text} say={words.before} variant="detail" style={styles.fill} />
          </Touchable>
        );
      })}
    </View>
  );
}
