import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, space }) => ({
  section: { gap: space.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
