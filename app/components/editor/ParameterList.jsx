import { ScrollView, View } from "react-native";

import { say, t } from "../../../modules/text/index.js";
import { useRowInSight } from "../../hooks/editor/useRowInSight.js";
import Button from "../Button.jsx";
import Text from "../Text.jsx";
import useStyles from "./inspector.styles.js";
import { ParameterRuler } from "./ParameterControl.jsx";
import ParameterRow from "./ParameterRow.jsx";

/** A side panel's inspector: a row for each parameter, over one ruler for the number last used. */
export default function ParameterList({
  essentials,
  extras,
  moreButton,
  active,
  isCramped,
  controlOf,
}) {
  const styles = useStyles();
  const [first, rest] = [essentials, extras].map((parameters) => parameters.map(controlOf));
  const refused = [...first, ...rest].find(({ problem }) => problem);
  const { scrollerProps, onRowLayout } = useRowInSight(refused?.parameter.id);

  const rowOf = ({ parameter, ...control }) => (
    <View key={parameter.id} onLayout={(event) => onRowLayout(parameter.id, event)}>
      <ParameterRow isActive={parameter === active} parameter={parameter} {...control} />
    </View>
  );
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        {...scrollerProps}
      >
        {first.map(rowOf)}
        {moreButton && (
          <Button
            compact
            kind="quiet"
            label={t(rest.length > 0 ? "editor:inspector.less" : "editor:inspector.more")}
            icon={rest.length > 0 ? "chevron-up" : "chevron-down"}
            {...moreButton}
          />
        )}
        {rest.map(rowOf)}
      </ScrollView>
      {active.field.type === "number" && !isCramped && (
        <View style={styles.footer}>
          <Text variant="caption" tone="accent" style={styles.centred}>
            {say(active.field.label)}
          </Text>
          <ParameterRuler key={active.id} {...controlOf(active)} />
        </View>
      )}
    </>
  );
}
