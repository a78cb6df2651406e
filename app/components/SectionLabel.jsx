import useStyles from "./layout.styles.js";
import Text from "./Text.jsx";

export default function SectionLabel({ style, children }) {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      tone="faint"
      style={[styles.sectionLabel, style]}
    >
      {children}
    </Text>
  );
}
