import { useState } from "react";
import { ScrollView, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout.js";
import { useRecord } from "../../hooks/results/useRecord.js";
import { useResults } from "../../hooks/results/useResults.js";
import Button from "../Button.jsx";
import IconButton from "../IconButton.jsx";
import useStyles from "../measure/measure.styles.js";
import Remark from "../measure/Remark.jsx";
import Sheet from "../Sheet.jsx";
import ExportButton from "./ExportButton.jsx";
import Graph from "./Graph.jsx";
import useOwnStyles from "./results.styles.js";
import ResultsTable from "./ResultsTable.jsx";
import SettingRuler from "./SettingRuler.jsx";
import TableOptions from "./TableOptions.jsx";

/** The table of readings in Measure. Record keeps its place however long the table grows. */
export default function TableTool({ scheme, onSweep }) {
  const styles = useStyles();
  const own = useOwnStyles();
  const { table, headings, next, change, deleteRow } = useResults(scheme);
  const { record, isRecording } = useRecord();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const { layout, room } = useEditorLayout();
  // A short phone has no height for a row of buttons as well as rows of readings.
  const isLow = layout === "deck" && room !== "tall";
  const hasRoomForGraph = layout === "flanked";
  const [hasColumns, hasRows] = [headings.length > 0, table.rows.length > 0];
  const graph = hasColumns && hasRows && <Graph {...{ table, headings }} onChange={change} />;

  const toOptions = {
    icon: "options-outline",
    label: t("results:options.title"),
    onPress: () => setSheet("options"),
  };

  const rows = (
    <ScrollView
      tabIndex={0}
      style={styles.fill}
      contentContainerStyle={isLow ? own.lowBody : styles.body}
    >
      {hasColumns && (
        <ResultsTable columns={headings} rows={table.rows} next={next} onDelete={deleteRow} />
      )}
      {!graph && <Remark>{t(hasColumns ? "results:empty" : "results:nothingToRead")}</Remark>}
      {hasRoomForGraph && graph && (
        <>
          {graph}
          <ExportButton scheme={scheme} />
        </>
      )}
      {isLow && <Button compact {...toOptions} />}
    </ScrollView>
  );
  const toSweep = { label: t("measure:tools.sweep"), onPress: onSweep };
  const toGraph = {
    label: t("results:graph.title"),
    disabled: !graph,
    onPress: () => setSheet("graph"),
  };
  const toRecord = {
    label: t("results:record"),
    disabled: !hasColumns,
    "aria-busy": isRecording,
    onPress: () => isRecording || record(),
  };

  return (
    <>
      {isLow ? (
        <>
          <View style={own.besideTools}>
            {rows}
            <View style={own.tools}>
              <IconButton filled icon="trending-up-outline" {...toGraph} />
              <IconButton filled icon="play-outline" {...toSweep} />
            </View>
          </View>
          <View style={own.lowActions}>
            <View style={styles.fill}>
              <SettingRuler elements={scheme.elements} />
            </View>
            <Button compact kind="primary" {...toRecord} />
          </View>
        </>
      ) : (
        <>
          {rows}
          <View style={[styles.actions, styles.pinnedActions]}>
            {(layout === "deck" || layout === "side") && (
              <SettingRuler elements={scheme.elements} />
            )}
            <IconButton filled {...toOptions} />
            <Button compact style={styles.grow} {...toSweep} />
            {!hasRoomForGraph && <Button compact style={styles.grow} {...toGraph} />}
            <Button compact kind="primary" icon="add" style={styles.grow} {...toRecord} />
          </View>
        </>
      )}
      <Sheet
        visible={sheet === "graph" && Boolean(graph)}
        title={t("results:graph.title")}
        onClose={close}
      >
        {graph}
        <ResultsTable columns={headings} rows={table.rows} onDelete={deleteRow} />
        <ExportButton scheme={scheme} />
      </Sheet>
      <Sheet visible={sheet === "options"} title={t("results:options.title")} onClose={close}>
        <TableOptions {...{ scheme, table, headings }} onChange={change} onClose={close} />
      </Sheet>
    </>
  );
}
