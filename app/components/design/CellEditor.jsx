import { View } from "react-native";
import { useDispatch } from "react-redux";

import { isMirror } from "../../../modules/kinds/index.js";
import { withRowValue } from "../../../modules/prescriptions/index.js";
import { parametersOf } from "../../../modules/studio/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useRefusal } from "../../hooks/fields/useRefusal.js";
import { useOpener } from "../../hooks/useFocusReturn.js";
import { useUnits } from "../../hooks/useUnits.js";
import { itemsChanged } from "../../store/editorSlice.js";
import { fieldOf } from "../../utils/design/cells.js";
import AlertText from "../AlertText.jsx";
import ChoiceControl from "../editor/ChoiceControl.jsx";
import NumberField from "../fields/NumberField.jsx";
import IconButton from "../IconButton.jsx";
import useStyles from "./design.styles.js";

const GLASS_PARAMETERS = ["material", "refractiveIndex", "abbeNumber"];

/** The inspector's own controls for a lens's glass, as props. `set` gets the substance. */
function glassControlsOf(lens, set, refuse) {
  return GLASS_PARAMETERS.map((id) => {
    const parameter = parametersOf(lens).find((it) => it.id === id);
    function onChange(value) {
      const { problem, elements } = parameter.set(lens, value);
      if (problem) return refuse(problem);
      const { glass, material, materialData } = elements[0].props;
      return set({ glass, material, materialData });
    }
    return { field: parameter.field, value: parameter.get(lens), onChange };
  });
}

/** The controls for one value of a Row. */
export default function CellEditor({ elements, train, row, name, onClose }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const units = useUnits();
  const opener = useOpener();
  const [refusal, setRefusal] = useRefusal(elements);

  function refuse(problem) {
    const reason = say(problem, units);
    setRefusal(reason);
    return reason;
  }
  const setterOf = (valueName) => (value) => {
    const edited = withRowValue(elements, train, { number: row.number, name: valueName, value });
    return edited.problem ? refuse(edited.problem) : void dispatch(itemsChanged(edited));
  };
  const numberFieldOf = (valueName) => (
    <NumberField
      autoFocus={valueName === name}
      field={fieldOf(row, valueName)}
      value={row[valueName]}
      onChange={setterOf(valueName)}
      onProblem={setRefusal}
    />
  );
  function close() {
    onClose();
    opener?.focus();
  }

  const [material, ...figures] =
    name === "substance" ? glassControlsOf(row.lens, setterOf(name), refuse) : [];
  const hasConic =
    name === "radiusMm" &&
    row.editable.conic &&
    row.radiusMm !== null &&
    (row.conic !== 0 || row.parts.some(isMirror));
  return (
    <>
      {material && <ChoiceControl inDeck {...material} />}
      <View style={styles.editor}>
        {material ? (
          figures.map((figure) => (
            <NumberField
              key={figure.field.id}
              {...figure}
              style={styles.fill}
              onProblem={setRefusal}
            />
          ))
        ) : (
          <View style={[styles.fill, styles.stack]}>
            {numberFieldOf(name)}
            {hasConic && numberFieldOf("conic")}
          </View>
        )}
        <IconButton label={t("common:done")} icon="checkmark" tone="accent" onPress={close} />
      </View>
      {refusal && <AlertText variant="detail" text={refusal} />}
    </>
  );
}
