import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ sizes, space }) => ({
  panel: { flex: 1, justifyContent: "center", overflow: "hidden" },
  idea: { marginBottom: space.sm },
  hint: { marginTop: -space.xs, marginBottom: space.sm },
  listTitle: { marginVertical: space.lg },
  topics: { marginTop: space.gutter },

  page: { flex: 1, outlineWidth: 0, outlineStyle: "solid" },
  pageContent: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
  header: { flexDirection: "row", alignItems: "flex-start", marginRight: -space.sm },
  heading: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.xs,
  },
  actions: { flexDirection: "row", gap: space.sm, padding: space.lg, paddingTop: space.xs },
  next: { flex: 1 },
}));
