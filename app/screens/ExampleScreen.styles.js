import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ space, widths }) => ({
  body: { flex: 1 },
  bodyBeside: { flexDirection: "row" },
  stageAbove: { marginHorizontal: space.sm, marginBottom: space.hair },
  stageBeside: { marginLeft: space.lg, marginRight: space.xs, marginBottom: space.lg },
  readingBelow: { flex: 0.8, width: "100%", maxWidth: widths.column, alignSelf: "center" },
  readingBeside: { width: "42%", maxWidth: widths.dialog + 2 * space.gutter },
  actions: { flexDirection: "row", gap: space.sm, padding: space.lg, paddingTop: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
}));
