import { memo } from "react";

import { say, t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import { describeValue } from "../../utils/fields/describeValue.js";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./inspector.styles.js";

/** A parameter's name and value in the phone's picker. */
export default memo(function ParameterChip({ parameter, value, isActive, onPick }) {
  const styles = useStyles();
  const units = useUnits();
  const { field } = parameter;
  const shown = describeValue(field, value, units);
  return (
    <Touchable
      aria-label={t("common:labelled", { label: say(field.label), value: shown })}
      aria-expanded={isActive}
      style={[styles.parameterChip, isActive && styles.active]}
      ticks
      onPress={() => onPick(parameter)}
    >
      <Text variant="caption" tone={isActive ? "accent" : "muted"} numberOfLines={1}>
        {say(field.label)}
      </Text>
      <Text variant="control" numeric numberOfLines={1}>
        {shown}
      </Text>
    </Touchable>
  );
});
