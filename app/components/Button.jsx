import useStyles from "./controls.styles.js";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

const TONES = { primary: "onAccent", secondary: "text", danger: "danger", quiet: "accent" };

export default function Button({ label, icon, kind = "secondary", compact, style, ...rest }) {
  const styles = useStyles();
  const tone = TONES[kind];
  return (
    <Touchable style={[styles.button, styles[kind], compact && styles.compact, style]} {...rest}>
      {icon && <Icon name={icon} tone={tone} small={compact} />}
      <Text variant={compact ? "control" : "strong"} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
