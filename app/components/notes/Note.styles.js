import { themedStyles } from "../../hooks/themedStyles.js";

// The keys are those of react-native-markdown-display.
export default themedStyles(({ colors, faces, radii, space, type }) => ({
  body: { ...type.body, color: colors.prose },
  paragraph: { marginTop: 0, marginBottom: space.lg },
  equation: {
    marginBottom: space.lg,
    padding: space.md,
    borderRadius: radii.tile,
    backgroundColor: colors.pressed,
  },
  equationText: { textAlign: "center" },
  strong: { fontWeight: "normal", ...faces.semibold, color: colors.text },
  em: { color: colors.text, fontStyle: "normal" },
  blockquote: {
    ...type.caption,
    marginTop: space.lg,
    marginLeft: 0,
    paddingHorizontal: 0,
    borderLeftWidth: 0,
    color: colors.faint,
    backgroundColor: colors.clear,
  },
}));
