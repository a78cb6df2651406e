import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  content: { gap: space.section, padding: space.gutter, paddingTop: space.sm },
  pair: { gap: space.gutter },
  chapter: { flex: 1 },
}));
