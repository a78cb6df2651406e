import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space, widths }) => ({
  section: { maxWidth: widths.column, marginHorizontal: space.gutter, marginVertical: space.lg },
  buttons: { flexDirection: "row", marginRight: -space.md },
}));
