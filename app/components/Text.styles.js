import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ type }) => ({
  ...type,
  numeric: { fontVariant: ["tabular-nums"] },
}));
