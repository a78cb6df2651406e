import { ScrollView, View } from "react-native";

import { say } from "../../../modules/text/index.js";
import Text from "../Text.jsx";
import { ParameterRuler } from "./ParameterControl.jsx";
import useStyles from "./ParameterList.styles.js";
import ParameterRow from "./ParameterRow.jsx";

/** A side panel's inspector: a row for each parameter, over one ruler for the number last used. */
export default function ParameterList({ parameters, active, isCramped, controlOf }) {
  const styles = useStyles();
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.rows}>
        {parameters.map((parameter) => (
          <ParameterRow
            key={parameter.id}
            isActive={parameter === active}
            {...controlOf(parameter)}
          />
        ))}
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
