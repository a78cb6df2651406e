import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ space, widths }) => ({
  dialog: { maxWidth: widths.dialog },
  content: { gap: space.md, padding: space.gutter },
  actions: { gap: space.sm, marginTop: space.sm },
}));
