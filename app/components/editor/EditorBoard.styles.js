import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space, widths }) => ({
  fill: { flex: 1 },
  advice: {
    position: "absolute",
    inset: 0,
    bottom: "54%",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
    pointerEvents: "none",
  },
  words: { maxWidth: widths.panel, textAlign: "center" },
}));
