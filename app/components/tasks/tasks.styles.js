import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

const { ground } = PALETTES.dark;

export default themedStyles(({ colors, radii, sizes, space, type, widths }) => {
  const column = {
    width: "100%",
    maxWidth: widths.column,
    alignSelf: "center",
    paddingHorizontal: space.gutter,
  };
  return {
    fill: { flex: 1 },
    stack: { gap: space.md },
    line: { flexDirection: "row", alignItems: "center", gap: space.md },
    chips: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
    padded: { gap: space.sm, padding: space.card },
    top: { ...column, paddingBottom: space.sm },
    list: { ...column, gap: space.sm, paddingVertical: space.sm },
    listEnd: { gap: space.card, paddingVertical: space.sm },
    footer: { ...column, gap: space.sm, paddingVertical: space.md },

    titleLine: { flexDirection: "row", alignItems: "flex-end", gap: space.lg },
    cover: { overflow: "hidden", borderRadius: radii.tile, backgroundColor: ground },
    proposal: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
    editor: { paddingHorizontal: space.card, paddingBottom: space.lg },
    lines: { flex: 1, height: 4 * type.body.lineHeight, verticalAlign: "top" },

    figures: { flexDirection: "row", alignItems: "center", gap: space.section },
    pupil: {
      minHeight: sizes.button,
      flexDirection: "row",
      alignItems: "center",
      gap: space.lg,
      paddingHorizontal: space.card,
      borderRadius: radii.card,
      backgroundColor: colors.card,
    },
    pips: { flexDirection: "row", gap: space.hair },
    pip: { width: space.sm, height: space.card, borderRadius: space.hair, borderWidth: 1 },
    right: { backgroundColor: colors.success, borderColor: colors.success },
    wrong: { borderColor: colors.danger },
    none: { borderColor: colors.clear, borderBottomColor: colors.faint },
    track: {
      height: space.xs,
      overflow: "hidden",
      borderRadius: radii.pill,
      backgroundColor: colors.outline,
    },
    share: { flex: 1, backgroundColor: colors.success },
    count: { minWidth: sizes.icon, textAlign: "right" },
    picture: { aspectRatio: 4 / 3, overflow: "hidden", backgroundColor: ground },
  };
});
