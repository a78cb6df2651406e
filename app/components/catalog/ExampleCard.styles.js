import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  words: { flexGrow: 1, gap: space.hair, padding: space.lg, paddingTop: space.md },
  category: { marginTop: "auto", paddingTop: space.hair },
}));
