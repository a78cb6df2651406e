import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ space, widths }) => ({
  body: { flex: 1 },
  bodyBeside: { flexDirection: "row" },
  stageAbove: { marginHorizontal: space.sm, marginBottom: space.sm },
  stageBeside: { marginLeft: space.lg, marginRight: space.xs, marginBottom: space.lg },
  readingBelow: { flex: 1.1, width: "100%", maxWidth: widths.column, alignSelf: "center" },
  readingBeside: { width: "42%", maxWidth: widths.dialog + 2 * space.gutter },
  idea: { marginTop: space.xs, marginBottom: space.lg },
  topics: { marginTop: space.sm },
  open: { marginHorizontal: space.gutter, marginTop: space.sm, marginBottom: space.lg },
}));
