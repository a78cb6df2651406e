import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import Text from "../Text.jsx";
import Remark from "./Remark.jsx";
import ToolBody from "./ToolBody.jsx";
import useStyles from "./measure.styles.js";

/** An instrument that has nothing to show yet, and what to do about it. */
export default function Guidance({ title, message, actions, children }) {
  const styles = useStyles();
  return (
    <ToolBody actions={actions}>
      <View aria-live="polite" style={styles.stack}>
        <Text variant="heading">{title}</Text>
        <Remark>{message}</Remark>
      </View>
      {children}
    </ToolBody>
  );
}

/** An instrument that waits for its first result. */
export function Measuring() {
  return (
    <ToolBody>
      <Remark>{t("measure:measuring")}</Remark>
    </ToolBody>
  );
}
