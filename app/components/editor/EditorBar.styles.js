import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ sizes, space, wide }) => ({
  title: {
    minHeight: sizes.touch,
    ...(wide
      ? {
          flexDirection: "row",
          alignItems: "center",
          alignSelf: "flex-start",
          maxWidth: "100%",
          gap: space.lg,
        }
      : { justifyContent: "center" }),
  },
  name: { flexShrink: 1 },
}));
