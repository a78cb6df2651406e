import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm },
  cell: { flexGrow: 1, minWidth: "30%", paddingRight: space.xs },
  half: { minWidth: "50%" },
}));
