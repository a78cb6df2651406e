import { useDispatch, useSelector } from "react-redux";

import { annotationReading } from "../../../modules/instruments/index.js";
import { t } from "../../../modules/text/index.js";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout.js";
import { useSetting } from "../../hooks/useSetting.js";
import { useUnits } from "../../hooks/useUnits.js";
import { itemsRemoved, selected, selectSelection } from "../../store/editorSlice.js";
import Button from "../Button.jsx";
import IconButton from "../IconButton.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import Text from "../Text.jsx";
import AnnotationFields from "./AnnotationFields.jsx";
import { ANNOTATION_KINDS } from "./annotationKinds.js";
import Guidance from "./Guidance.jsx";
import ToolBody from "./ToolBody.jsx";
import useStyles from "./measure.styles.js";

function useSnapAdvice() {
  const [snapping] = useSetting("snapping");
  return t(snapping ? "measure:rulers.snaps" : "measure:rulers.snapsNot");
}

function Placing({ draft, boardRef }) {
  const styles = useStyles();
  const advice = useSnapAdvice();
  const { pointIds, sample } = ANNOTATION_KINDS[draft.kind];
  function placeInMiddle() {
    const { zoom, stretch, cx, cy } = boardRef.current.getView();
    draft.placeAt(
      sample.map(([dx, dy]) => [cx + dx / zoom, cy + dy / zoom / stretch]),
      { zoom, stretch },
    );
  }
  const actions = (
    <>
      <Button compact label={t("common:cancel")} style={styles.grow} onPress={draft.cancel} />
      <Button
        compact
        label={t("measure:rulers.placeInMiddle")}
        style={styles.grow}
        onPress={placeInMiddle}
      />
    </>
  );
  const prompt = t(`measure:rulers.prompts.${pointIds[draft.points.length]}`);
  return <Guidance title={prompt} message={advice} actions={actions} />;
}

export default function RulersTool({ scheme: { annotations }, draft, boardRef }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const selection = useSelector(selectSelection);
  const units = useUnits();
  const advice = useSnapAdvice();
  const hidesInspector = ["deck", "side"].includes(useEditorLayout().layout);
  if (draft.kind) return <Placing draft={draft} boardRef={boardRef} />;

  const offered = Object.keys(ANNOTATION_KINDS).filter((kind) => ANNOTATION_KINDS[kind].sample);
  const actions = offered.map((kind) => (
    <Button
      key={kind}
      compact
      icon="add"
      label={t(`measure:rulers.kinds.${kind}`)}
      aria-label={t(`measure:rulers.add.${kind}`)}
      style={styles.grow}
      onPress={() => draft.start(kind)}
    />
  ));
  if (annotations.length === 0) {
    return <Guidance title={t("measure:rulers.empty")} message={advice} actions={actions} />;
  }

  const chosen = selection.length === 1 && annotations.find(({ id }) => id === selection[0]);
  if (chosen && hidesInspector) {
    return (
      <ToolBody actions={actions}>
        <AnnotationFields key={chosen.id} annotation={chosen}>
          <IconButton
            label={t(`measure:rulers.delete.${chosen.kind}`)}
            icon="trash-outline"
            tone="danger"
            onPress={() => dispatch(itemsRemoved(selection))}
          />
          <IconButton
            label={t("measure:rulers.showAll")}
            icon="list-outline"
            onPress={() => dispatch(selected([]))}
          />
        </AnnotationFields>
      </ToolBody>
    );
  }
  return (
    <ToolBody actions={actions}>
      <Section>
        {annotations.map((annotation) => (
          <Row
            key={annotation.id}
            icon={ANNOTATION_KINDS[annotation.kind].icon}
            title={annotation.text.trim() || t(`measure:rulers.kinds.${annotation.kind}`)}
            tone={annotation === chosen ? "accent" : undefined}
            trailing={
              <Text numeric variant="heading">
                {annotationReading(annotation, units)}
              </Text>
            }
            onPress={() => dispatch(selected([annotation.id]))}
          />
        ))}
      </Section>
    </ToolBody>
  );
}
