import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  stars: { flexDirection: "row", gap: space.hair },
}));
