import { memo, useMemo } from "react";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { experimentsOf, noteOf } from "../../content/examples/notes.js";
import { useSetting } from "../../hooks/useSetting.js";
import { useUnits } from "../../hooks/useUnits.js";
import Column from "../Column.jsx";
import Icon from "../Icon.jsx";
import SectionLabel from "../SectionLabel.jsx";
import useStepStyles from "../steps/steps.styles.js";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import Experiment from "./Experiment.jsx";
import Note from "./Note.jsx";
import useStyles from "./notes.styles.js";

// A drag renders the panel again and again, and must not parse the note again.
const Prose = memo(function Prose({ example, notation }) {
  return <Note markdown={noteOf(example, notation)} />;
});

function ExperimentList({ experiments, onTry }) {
  const styles = useStepStyles();
  return (
    <View style={styles.options}>
      {experiments.map(({ id, action }) => (
        <Touchable key={id} style={styles.option} onPress={() => onTry(id)}>
          <Icon name="flask-outline" tone="accent" small />
          <Text variant="control" style={styles.fill}>
            {action}
          </Text>
          <Icon name="chevron-forward" tone="faint" small />
        </Touchable>
      ))}
    </View>
  );
}

/**
 * An example's note, or in its place the experiment `experimentId`. `onTry` asks for another id, or
 * for null, and `onShow` for another `scheme` on the board.
 */
export default function NotePanel({ example, scheme, hint, experimentId, onTry, onShow }) {
  const styles = useStyles();
  const units = useUnits();
  const [signConvention] = useSetting("signConvention");
  const notation = useMemo(() => ({ ...units, signConvention }), [units, signConvention]);
  const experiments = useMemo(() => experimentsOf(example, notation), [example, notation]);

  const place = experiments.findIndex(({ id }) => id === experimentId);
  if (place >= 0) {
    return (
      <Experiment
        key={experimentId}
        experiment={experiments[place]}
        nextId={experiments[place + 1]?.id ?? null}
        original={example.scheme}
        {...{ scheme, onTry, onShow }}
      />
    );
  }
  return (
    <Column>
      <View testID="note">
        <Text variant="heading" style={styles.idea}>
          {example.idea}
        </Text>
        {hint && (
          <Text variant="detail" tone="faint" style={styles.hint}>
            {hint}
          </Text>
        )}
        <Prose example={example} notation={notation} />
        <SectionLabel style={styles.listTitle}>{t("notes:experiments.title")}</SectionLabel>
        <ExperimentList experiments={experiments} onTry={onTry} />
        <Text variant="detail" tone="faint" style={styles.topics}>
          {t("notes:topics", { topics: example.topics.join(" · ") })}
        </Text>
      </View>
    </Column>
  );
}
