import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, space }) => ({
  stage: { flex: 1 },
  views: { position: "absolute", top: space.sm, left: space.sm, zIndex: 1 },
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
