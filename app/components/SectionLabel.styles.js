import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ type }) => ({
  label: { fontFamily: type.title.fontFamily, letterSpacing: 0.8, textTransform: "uppercase" },
}));
