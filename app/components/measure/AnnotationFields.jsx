import { View } from "react-native";
import { useDispatch } from "react-redux";

import { withValueAt } from "../../../modules/basics/index.js";
import { annotationReading } from "../../../modules/instruments/index.js";
import { ANNOTATION_TEXT, ELEMENT_FIELDS } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useUnits } from "../../hooks/useUnits.js";
import { itemsChanged } from "../../store/editorSlice.js";
import NumberField from "../fields/NumberField.jsx";
import TextField from "../TextField.jsx";
import { ANNOTATION_KINDS } from "./annotationKinds.js";
import Metrics from "./Metrics.jsx";
import useStyles from "./measure.styles.js";

/** The reading, text and points of a ruler, protractor or label. `children` stand beside the first. */
export default function AnnotationFields({ annotation, children }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { hasMouse } = useServices().device;
  const units = useUnits();
  const { figure, pointIds } = ANNOTATION_KINDS[annotation.kind];
  const change = (path, value, run) =>
    dispatch(itemsChanged({ annotations: [withValueAt(annotation, path, value)], run }));

  // At a desk, whoever has just placed a label types at once, and the letters would be shortcuts.
  const awaitsText = hasMouse && !figure && annotation.text === "";
  const textField = (
    <TextField
      autoFocus={awaitsText}
      label={t(figure ? "measure:rulers.name" : "measure:rulers.text")}
      value={annotation.text}
      maxLength={ANNOTATION_TEXT.maxLength}
      autoCapitalize={figure ? "none" : "sentences"}
      enterKeyHint="done"
      onChangeText={(text) => change(["text"], text, `${annotation.id} text`)}
    />
  );
  const reading = { [figure]: annotationReading(annotation, units) };
  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill}>
          {figure ? <Metrics announced large readings={reading} /> : textField}
        </View>
        {children}
      </View>
      {figure && textField}
      {pointIds.map((id, point) => (
        <View key={id} style={styles.wrap}>
          {[ELEMENT_FIELDS.x, ELEMENT_FIELDS.y].map((field, axis) => (
            <NumberField
              key={field.id}
              field={field}
              label={t(`measure:rulers.points.${id}`, { axis: say(field.label) })}
              value={annotation.points[point][axis]}
              style={styles.half}
              onChange={(value) => change(["points", point, axis], value)}
            />
          ))}
        </View>
      ))}
    </>
  );
}
