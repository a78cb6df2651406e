import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space, wide }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm },
  cell: { minWidth: wide ? "50%" : "33.3%", paddingRight: space.xs },
  half: { minWidth: "50%" },
  third: { width: "33.3%", minWidth: 0, paddingRight: 0 },
}));
