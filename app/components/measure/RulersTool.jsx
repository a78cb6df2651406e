import { useDispatch, useSelector } from "react-redux";

import { annotationReading } from "../../../modules/instruments/index.js";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout.js";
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
import useStyles from "./tools.styles.js";

const SNAPS =
  "Points snap to centres, foci, images, rays and faces, and can be dragged afterwards.";

function Placing({ draft, boardRef }) {
  const styles = useStyles();
  const { prompts, sample } = ANNOTATION_KINDS[draft.kind];
  function placeInMiddle() {
    const { zoom, cx, cy } = boardRef.current.getView();
    draft.placeAt(
      sample.map(([dx, dy]) => [cx + dx / zoom, cy + dy / zoom]),
      zoom,
    );
  }
  const actions = (
    <>
      <Button compact label="Cancel" style={styles.grow} onPress={draft.cancel} />
      <Button compact label="Place in the middle" style={styles.grow} onPress={placeInMiddle} />
    </>
  );
  return <Guidance title={prompts[draft.points.length]} message={SNAPS} actions={actions} />;
}

export default function RulersTool({ scheme: { annotations }, draft, boardRef }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const selection = useSelector(selectSelection);
  const units = useUnits();
  const hidesInspector = ["deck", "side"].includes(useEditorLayout().layout);
  if (draft.kind) return <Placing draft={draft} boardRef={boardRef} />;

  const actions = Object.entries(ANNOTATION_KINDS).map(([kind, { label }]) => (
    <Button
      key={kind}
      compact
      icon="add"
      label={label}
      aria-label={`Add ${label}`}
      style={styles.grow}
      onPress={() => draft.start(kind)}
    />
  ));
  if (annotations.length === 0) {
    return <Guidance title="Measure a length or an angle" message={SNAPS} actions={actions} />;
  }

  const chosen = selection.length === 1 && annotations.find(({ id }) => id === selection[0]);
  if (chosen && hidesInspector) {
    return (
      <ToolBody actions={actions}>
        <AnnotationFields key={chosen.id} annotation={chosen}>
          <IconButton
            label={`Delete ${chosen.kind}`}
            icon="trash-outline"
            tone="danger"
            onPress={() => dispatch(itemsRemoved(selection))}
          />
          <IconButton label="Show all" icon="list-outline" onPress={() => dispatch(selected([]))} />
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
            title={annotation.text.trim() || ANNOTATION_KINDS[annotation.kind].label}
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
