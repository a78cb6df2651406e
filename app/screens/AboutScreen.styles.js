import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ sizes }) => ({
  masthead: { alignItems: "center" },
  mark: { width: 3 * sizes.button, height: 2.2 * sizes.button },
}));
