import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, space }) => ({
  header: { flexDirection: "row", alignItems: "center" },
  ruled: { padding: space.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  words: { flex: 1, paddingLeft: space.xs },
}));
