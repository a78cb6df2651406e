import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space }) => ({
  toggle: { minHeight: sizes.touch, justifyContent: "center", borderRadius: radii.input },
  card: { paddingHorizontal: space.lg, backgroundColor: colors.pressed },
}));
