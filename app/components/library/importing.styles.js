import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space, type }) => ({
  text: { flex: 1, height: 5 * type.body.lineHeight, verticalAlign: "top" },
  buttons: { flexDirection: "row", gap: space.md },
  fill: { flex: 1 },
  summary: { flexDirection: "row", alignItems: "center", gap: space.md },
  note: { padding: space.card },
}));
