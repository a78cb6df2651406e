import { useState } from "react";
import { FlatList, View } from "react-native";

import { sumOf } from "../../../modules/basics/index.js";
import { classToCsv } from "../../../modules/tasks/index.js";
import { formatAmount, formatNumber, t } from "../../../modules/text/index.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import { useUnits } from "../../hooks/useUnits.js";
import { csvFile } from "../../utils/files.js";
import Button from "../Button.jsx";
import Metric from "../measure/Metric.jsx";
import { PupilLine, PupilSheet } from "./Pupil.jsx";
import QuestionResults from "./QuestionResults.jsx";
import useStyles from "./tasks.styles.js";

/** A class's marked `rows`, `byPupil` or by question, between a `header` and a `footer`. */
export default function ClassResults({ task, questions, rows, byPupil, header, footer }) {
  const styles = useStyles();
  const units = useUnits();
  const shareFile = useShareFile();
  const [opened, setOpened] = useState(null);
  const mean = sumOf(rows, ({ score }) => score) / rows.length / questions.length;
  const exportCsv = () =>
    shareFile(
      csvFile(
        t("tasks:class.fileName", { title: task.title }),
        classToCsv({ task, questions, rows }, units),
      ),
    );

  const top = (
    <View style={styles.listEnd}>
      {header}
      <View style={styles.figures}>
        <Metric
          large
          label={t("tasks:class.pupils", { count: rows.length })}
          value={formatNumber(rows.length)}
        />
        <Metric
          large
          label={t("tasks:class.mean")}
          value={formatAmount(Math.round(100 * mean) / 100, "share", units)}
          style={styles.fill}
        />
        <Button
          compact
          icon="download-outline"
          label={t("tasks:class.export")}
          onPress={exportCsv}
        />
      </View>
    </View>
  );
  return (
    <>
      <FlatList
        key={String(byPupil)}
        tabIndex={0}
        data={byPupil ? rows : questions}
        keyExtractor={(item) => (byPupil ? String(item.index) : item.id)}
        renderItem={({ item, index }) =>
          byPupil ? (
            <PupilLine row={item} onOpen={setOpened} />
          ) : (
            <QuestionResults {...{ task, index, rows }} question={item} />
          )
        }
        ListHeaderComponent={top}
        ListFooterComponent={<View style={styles.listEnd}>{footer}</View>}
        style={styles.fill}
        contentContainerStyle={styles.list}
      />
      {opened && (
        <PupilSheet {...{ task, questions }} row={opened} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
