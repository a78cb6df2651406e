import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ radii, space, widths }) => ({
  centred: { maxWidth: widths.sheet, paddingTop: space.xs },
  docked: {
    paddingTop: space.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
  },
  content: { gap: space.card, padding: space.gutter, paddingTop: space.xs },
}));
