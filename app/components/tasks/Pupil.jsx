import { memo } from "react";
import { View } from "react-native";

import { sameData } from "../../../modules/basics/index.js";
import { pupilName, variationOf } from "../../../modules/tasks/index.js";
import { formatFigure, t } from "../../../modules/text/index.js";
import { useDeleting } from "../../hooks/tasks/useDeleting.js";
import { useUnits } from "../../hooks/useUnits.js";
import { changeAnswers } from "../../store/taskStores.js";
import Button from "../Button.jsx";
import Sheet from "../Sheet.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import PupilMarks, { stateOf } from "./PupilMarks.jsx";
import useStyles from "./tasks.styles.js";

const scoreOf = ({ score, marks }) => ({ score, total: marks.length });

export const PupilLine = memo(function PupilLine({ row, onOpen }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t("common:labelled", {
        label: pupilName(row),
        value: t("tasks:class.scoreRight", scoreOf(row)),
      })}
      style={styles.pupil}
      onPress={() => onOpen(row)}
    >
      <Text variant="strong" numberOfLines={1} style={styles.fill}>
        {pupilName(row)}
      </Text>
      <View style={styles.pips}>
        {row.marks.map((mark, i) => (
          <View key={i} style={[styles.pip, styles[stateOf(mark)]]} />
        ))}
      </View>
      <Text numeric variant="control" tone="muted">
        {t("tasks:class.score", scoreOf(row))}
      </Text>
    </Touchable>
  );
});

export function PupilSheet({ task, questions, row, onClose }) {
  const units = useUnits();
  const remove = useDeleting();
  const { label, unit, values } = variationOf(task) ?? {};
  const without = changeAnswers(task.id, (answers) =>
    answers.filter((it) => !sameData(it, row.handedIn)),
  );
  return (
    <Sheet title={pupilName(row)} onClose={onClose}>
      {values && (
        <Text tone="muted">
          {t("common:labelled", { label, value: formatFigure(values[row.variant], unit, units) })}
        </Text>
      )}
      <PupilMarks
        title={t("tasks:class.scoreRight", scoreOf(row))}
        questions={questions}
        marks={row.marks}
      />
      <Button
        kind="danger"
        label={t("tasks:class.deleteOne")}
        onPress={async () => (await remove("one", without, pupilName(row))) && onClose()}
      />
    </Sheet>
  );
}
