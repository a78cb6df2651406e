import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
