import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  grid: { flex: 1 },
  content: { paddingBottom: space.gutter },
  gutter: { paddingLeft: space.gutter },
  heading: { marginVertical: space.lg },
  row: { flexDirection: "row", gap: space.lg, marginBottom: space.lg },
}));
