import { themedStyles } from "../../hooks/themedStyles.js";

// The keys are those of react-native-markdown-display.
export default themedStyles(({ colors, space, type }) => {
  const marker = { marginLeft: 0, marginRight: space.md, color: colors.accent };
  return {
    body: { ...type.body, color: colors.prose },
    paragraph: { marginTop: 0, marginBottom: space.lg },
    label: { marginVertical: space.lg },
    strong: { fontFamily: type.strong.fontFamily, fontWeight: "normal", color: colors.text },
    em: { color: colors.text, fontStyle: "normal" },
    list_item: { marginBottom: space.md },
    bullet_list_icon: marker,
    ordered_list_icon: marker,
    blockquote: {
      ...type.caption,
      marginTop: space.lg,
      marginLeft: 0,
      paddingHorizontal: 0,
      borderLeftWidth: 0,
      color: colors.faint,
      backgroundColor: colors.clear,
    },
  };
});
