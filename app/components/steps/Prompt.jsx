import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import Icon from "../Icon.jsx";
import SectionLabel from "../SectionLabel.jsx";
import Prose from "./Prose.jsx";
import useStyles from "./steps.styles.js";

export default function Prompt({ ref, step, words, heading, showsHint }) {
  const styles = useStyles();
  return (
    <View ref={ref} testID={`step-${step.id}`} tabIndex={-1} style={styles.prompt}>
      <SectionLabel style={styles.phase}>{heading ?? t(`steps:phases.${step.phase}`)}</SectionLabel>
      <Prose text={step.prompt} say={words.before} />
      {showsHint && step.hint && (
        <View role="note" style={[styles.remark, styles.hint]}>
          <Icon name="bulb-outline" tone="accent" small />
          <Prose
            text={step.hint}
            say={words.before}
            variant="detail"
            tone="prose"
            style={styles.fill}
          />
        </View>
      )}
    </View>
  );
}
