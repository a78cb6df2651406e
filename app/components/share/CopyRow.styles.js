import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  copy: { paddingHorizontal: space.card, paddingBottom: space.lg },
}));
