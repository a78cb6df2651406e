import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ sizes, space }) => ({
  row: { minHeight: sizes.row, flexDirection: "row", alignItems: "center", gap: space.sm },
  status: { flex: 1, paddingLeft: space.xs },
}));
