import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  offer: { marginHorizontal: space.gutter, marginBottom: space.md },
}));
