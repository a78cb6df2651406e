import { memo } from "react";

import { say, t } from "../../../modules/text/index.js";
import { useLiveText } from "../../hooks/useLiveText.js";
import { useUnits } from "../../hooks/useUnits.js";
import { describeValue } from "../../utils/fields/describeValue.js";
import { writeLabel } from "../../utils/writeText.js";
import LiveText from "../LiveText.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./inspector.styles.js";

/** A parameter's name and value in the phone's picker. */
export default memo(function ParameterChip({ parameter, value, liveOf, isActive, onPick }) {
  const styles = useStyles();
  const units = useUnits();
  const { field } = parameter;
  const live = liveOf(parameter.id);
  const textOf = (latest = value) => describeValue(field, latest, units);
  const [spoken, ref] = useLiveText(
    live,
    (latest) => t("common:labelled", { label: say(field.label), value: textOf(latest) }),
    writeLabel,
  );
  return (
    <Touchable
      ref={ref}
      aria-label={spoken}
      aria-expanded={isActive}
      style={[styles.parameterChip, isActive && styles.active]}
      ticks
      onPress={() => onPick(parameter)}
    >
      <Text variant="caption" tone={isActive ? "accent" : "muted"} numberOfLines={1}>
        {say(field.label)}
      </Text>
      <LiveText of={live} textOf={textOf} variant="control" numeric numberOfLines={1} />
    </Touchable>
  );
});
