import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: space.lg,
    marginLeft: space.gutter,
    marginRight: space.xs,
  },
  title: { flex: 1 },
}));
