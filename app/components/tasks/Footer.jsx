import { View } from "react-native";

import AlertText from "../AlertText.jsx";
import Button from "../Button.jsx";
import useStyles from "./tasks.styles.js";

/** A screen's `main` button and the `other` one, under any `problem` that holds them back. */
export default function Footer({ other, main, problem, disabled }) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      {problem && <AlertText variant="detail" text={problem} />}
      <View style={styles.line}>
        <Button disabled={disabled} style={styles.fill} {...other} />
        <Button kind="primary" disabled={disabled} style={styles.fill} {...main} />
      </View>
    </View>
  );
}
