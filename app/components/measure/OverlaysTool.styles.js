import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ sizes, space }) => ({
  rows: { marginTop: -space.sm },
  switch: { minHeight: sizes.touch, justifyContent: "center" },
  slider: { gap: space.sm, paddingTop: space.md },
}));
