import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  toolkit: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: space.xs },
}));
