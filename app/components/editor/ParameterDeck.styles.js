import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ sizes, space }) => ({
  picker: { flexGrow: 0, marginHorizontal: -space.sm },
  hidden: { display: "none" },
  columns: { gap: space.xs, paddingHorizontal: space.sm },
  column: { gap: space.xs },
  control: { minHeight: 2 * sizes.touch + space.sm, gap: space.xs },
}));
