import useStyles from "./controls.styles.js";
import Icon from "./Icon.jsx";
import Touchable from "./Touchable.jsx";

/** Pass `active` only for a toggle. `filled` gives it a solid tile, for use over the board. */
export default function IconButton({ label, icon, tone, active, filled, style, ...rest }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      role={active === undefined ? "button" : "switch"}
      aria-checked={active}
      style={[styles.iconButton, active && styles.selected, filled && styles.filled, style]}
      {...rest}
    >
      <Icon name={icon} tone={active ? "accent" : tone} />
    </Touchable>
  );
}
