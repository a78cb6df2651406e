import { View } from "react-native";

import { field } from "../../../modules/kinds/index.js";
import { phrase, t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import { placeName } from "../../utils/design/wording.js";
import AlertText from "../AlertText.jsx";
import NumberField from "../fields/NumberField.jsx";
import SectionLabel from "../SectionLabel.jsx";
import Segmented from "../Segmented.jsx";
import useStyles from "./design.styles.js";

const EDGE_ANGLE = field.angle("angle", 0, {
  min: 0,
  max: 80,
  span: [0, 45],
  label: phrase("design:conditions.angle"),
});
const EDGE_HEIGHT = field.length("height", 0, {
  min: 0,
  label: phrase("design:conditions.height"),
});

/** The field and the colours that the lens is judged and improved for. */
export default function Conditions({ conditions, judgement, isFinal, disabled, onChange }) {
  const styles = useStyles();
  const units = useUnits();
  const change = (changes) => void (disabled || onChange({ ...conditions, ...changes }));
  const edge = placeName(judgement.edge, judgement, units);
  return (
    <View style={styles.stack}>
      <SectionLabel>{t("design:conditions.title")}</SectionLabel>
      <Segmented
        even
        label={t("design:conditions.light")}
        choices={{ sources: t("design:conditions.sources"), white: t("design:conditions.white") }}
        value={conditions.isWhite ? "white" : "sources"}
        onChange={(light) => change({ isWhite: light === "white" })}
      />
      <NumberField
        field={judgement.isFar ? EDGE_ANGLE : EDGE_HEIGHT}
        value={conditions.edge ?? judgement.edge}
        disabled={disabled}
        onChange={(value) => change({ edge: value })}
      />
      {isFinal && conditions.edge > judgement.edge && (
        <AlertText variant="detail" tone="muted" text={t("design:conditions.narrowed", { edge })} />
      )}
    </View>
  );
}
