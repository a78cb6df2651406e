import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(() => ({
  panel: { flex: 1 },
  tool: { flex: 1 },
}));
