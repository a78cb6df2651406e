import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ sizes, space }) => ({
  hidden: { display: "none" },
  column: { gap: space.xs },
  control: { minHeight: 2 * sizes.touch + space.sm, gap: space.xs },
}));
