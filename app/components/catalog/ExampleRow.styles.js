import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.gutter,
    paddingRight: space.xs,
  },
  label: { flex: 1, marginVertical: space.lg },
  content: { paddingLeft: space.gutter },
  cell: { flexDirection: "row", paddingRight: space.lg },
}));
