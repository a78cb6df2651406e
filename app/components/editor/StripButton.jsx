import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./editor.styles.js";

/** A button that stays in sight at the end of a Strip, and is as tall as it. */
export default function StripButton({ caption, icon, ...press }) {
  const styles = useStyles();
  return (
    <Touchable ticks style={styles.stripButton} {...press}>
      <Icon name={icon} tone="muted" small />
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
    </Touchable>
  );
}
