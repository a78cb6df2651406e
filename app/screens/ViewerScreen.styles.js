import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  inset: { marginHorizontal: space.sm, marginBottom: space.sm },
}));
