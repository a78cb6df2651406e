import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm },
  cell: { flexGrow: 1, minWidth: "30%", paddingRight: space.xs },
  half: { minWidth: "50%" },
  third: { width: "33.3%", minWidth: 0, paddingRight: 0 },
}));
