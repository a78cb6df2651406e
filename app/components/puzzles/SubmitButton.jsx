import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./puzzles.styles.js";

/** The one glowing button of a puzzle. */
export default function SubmitButton({ label, icon, ...press }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.submit} {...press}>
      <Icon name={icon} tone="accent" />
      <Text variant="control" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}
