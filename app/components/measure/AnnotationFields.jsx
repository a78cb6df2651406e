import { View } from "react-native";
import { useDispatch } from "react-redux";

import { withValueAt } from "../../../modules/basics/index.js";
import { annotationReading } from "../../../modules/instruments/index.js";
import { ANNOTATION_TEXT, ELEMENT_FIELDS } from "../../../modules/scheme/index.js";
import { say } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useUnits } from "../../hooks/useUnits.js";
import { itemsChanged } from "../../store/editorSlice.js";
import NumberField from "../fields/NumberField.jsx";
import TextField from "../TextField.jsx";
import { ANNOTATION_KINDS } from "./annotationKinds.js";
import Metrics from "./Metrics.jsx";
import useStyles from "./tools.styles.js";

/** The reading, text and points of a ruler, protractor or label. `children` stand beside the first. */
export default function AnnotationFields({ annotation, children }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { hasMouse } = useServices().device;
  const units = useUnits();
  const { measures, pointNames } = ANNOTATION_KINDS[annotation.kind];
  const change = (path, value, run) =>
    dispatch(itemsChanged({ annotations: [withValueAt(annotation, path, value)], run }));

  // At a desk, whoever has just placed a label types at once, and the letters would be shortcuts.
  const awaitsText = hasMouse && !measures && annotation.text === "";
  const textField = (
    <TextField
      autoFocus={awaitsText}
      label={measures ? "Name" : "Text"}
      value={annotation.text}
      maxLength={ANNOTATION_TEXT.maxLength}
      autoCapitalize={measures ? "none" : "sentences"}
      enterKeyHint="done"
      onChangeText={(text) => change(["text"], text, `${annotation.id} text`)}
    />
  );
  const reading = { [measures]: annotationReading(annotation, units) };
  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill}>
          {measures ? <Metrics announced large readings={reading} /> : textField}
        </View>
        {children}
      </View>
      {measures && textField}
      {pointNames.map((name, point) => (
        <View key={name} style={styles.wrap}>
          {[ELEMENT_FIELDS.x, ELEMENT_FIELDS.y].map((field, axis) => (
            <NumberField
              key={field.id}
              field={field}
              label={`${name} ${say(field.label)}`}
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
