import useStyles from "./controls.styles.js";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

/** A small pill. With `selected` it is one of a set of choices; without, a plain button. */
export default function Chip({ label, selected, leading, style, ...rest }) {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      style={[styles.chip, style, selected && styles.selected]}
      {...rest}
    >
      {leading}
      <Text variant="control" tone={selected ? "accent" : "muted"} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
