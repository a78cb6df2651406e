import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  bleeding: { flexGrow: 0, marginHorizontal: -space.sm },
  content: { flexGrow: 1, gap: space.xs },
  inset: { paddingHorizontal: space.sm },
}));
