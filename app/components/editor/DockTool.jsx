import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./editor.styles.js";

/** With `on` it is a switch. `lit` marks a plain button whose panel is showing. */
export default function DockTool({ caption, label = caption, icon, on, lit = on, onPress }) {
  const styles = useStyles();
  const tone = lit ? "accent" : "muted";
  return (
    <Touchable
      role={on === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={on}
      style={styles.tool}
      ticks
      onPress={() => onPress()}
    >
      <Icon name={lit ? icon : `${icon}-outline`} tone={tone} />
      <Text variant="caption" tone={tone} numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}
