import { View } from "react-native";
import { useDispatch } from "react-redux";

import { annotationReading, isAdrift } from "../../../modules/instruments/index.js";
import { ANNOTATION_TEXT, LETTERING_FIELDS } from "../../../modules/scheme/index.js";
import { t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useUnits } from "../../hooks/useUnits.js";
import { itemsChanged } from "../../store/editorSlice.js";
import NumberField from "../fields/NumberField.jsx";
import TextField from "../TextField.jsx";
import { ANNOTATION_KINDS } from "./annotationKinds.js";
import AnnotationPoint from "./AnnotationPoint.jsx";
import Metrics from "./Metrics.jsx";
import Remark from "./Remark.jsx";
import useStyles from "./measure.styles.js";

/** The reading, text and points of a ruler, protractor or label. `children` stand beside the first. */
export default function AnnotationFields({ annotation, children }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { hasMouse } = useServices().device;
  const units = useUnits();
  const { figure, pointIds } = ANNOTATION_KINDS[annotation.kind];
  const change = (changed, run) => dispatch(itemsChanged({ annotations: [changed], run }));

  // At a desk, whoever has just placed a label types at once, and the letters would be shortcuts.
  const awaitsText = hasMouse && pointIds.length === 1 && annotation.text === "";
  const textField = (
    <TextField
      autoFocus={awaitsText}
      label={t(figure ? "measure:rulers.name" : "measure:rulers.text")}
      value={annotation.text}
      maxLength={ANNOTATION_TEXT.maxLength}
      autoCapitalize={figure ? "none" : "sentences"}
      enterKeyHint="done"
      onChangeText={(text) => change({ ...annotation, text }, `${annotation.id} text`)}
    />
  );
  const reading = { [figure]: annotationReading(annotation, units) };
  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill}>
          {figure ? <Metrics announced large halves={false} readings={reading} /> : textField}
        </View>
        {children}
      </View>
      {isAdrift(annotation) && <Remark>{t("attachments:adrift")}</Remark>}
      {figure && textField}
      {annotation.heightMm && (
        <NumberField
          field={LETTERING_FIELDS.heightMm}
          value={annotation.heightMm}
          onChange={(heightMm) => change({ ...annotation, heightMm })}
        />
      )}
      {pointIds.map((id, index) => (
        <AnnotationPoint key={id} annotation={annotation} index={index} onChange={change} />
      ))}
    </>
  );
}
