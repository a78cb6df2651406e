import { View } from "react-native";
import { useSelector } from "react-redux";

import { withValueAt } from "../../../modules/basics/index.js";
import { ELEMENT_FIELDS, elementName } from "../../../modules/kinds/index.js";
import { withPointAt } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { selectContent } from "../../store/editorSlice.js";
import Button from "../Button.jsx";
import NumberField from "../fields/NumberField.jsx";
import Icon from "../Icon.jsx";
import { ANNOTATION_KINDS } from "./annotationKinds.js";
import useStyles from "./measure.styles.js";
import Remark from "./Remark.jsx";

function Attached({ attachment: { to, ids, isLost }, pointId, onDetach }) {
  const styles = useStyles();
  const name = useSelector((state) => {
    const elements = selectContent(state)?.elements ?? [];
    const element = elements.find(({ id }) => id === ids.at(-1));
    return element ? elementName(element, elements) : "";
  });
  return (
    <View style={styles.row}>
      <Icon name={isLost ? "unlink-outline" : "link-outline"} tone="muted" small />
      <View style={styles.fill}>
        <Remark>{t(`attachments:to.${to}`, { name })}</Remark>
      </View>
      <Button
        compact
        label={t("attachments:detach")}
        aria-label={t(`attachments:detachPoint.${pointId}`)}
        onPress={onDetach}
      />
    </View>
  );
}

/** One point of an annotation, and what it is attached to. Typing a coordinate frees it. */
export default function AnnotationPoint({ annotation, index, onChange }) {
  const styles = useStyles();
  const pointId = ANNOTATION_KINDS[annotation.kind].pointIds[index];
  const [point, attachment] = [annotation.points[index], annotation.attachments?.[index]];
  const moveTo = (place) => onChange(withPointAt(annotation, index, place));
  return (
    <>
      <View style={styles.wrap}>
        {[ELEMENT_FIELDS.x, ELEMENT_FIELDS.y].map((field, axis) => (
          <NumberField
            key={field.id}
            field={field}
            label={t(`measure:rulers.points.${pointId}`, { axis: say(field.label) })}
            value={point[axis]}
            style={styles.half}
            onChange={(value) => moveTo(withValueAt(point, [axis], value))}
          />
        ))}
      </View>
      {attachment && <Attached {...{ attachment, pointId }} onDetach={() => moveTo(point)} />}
    </>
  );
}
