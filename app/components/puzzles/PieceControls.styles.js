import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(() => ({ ruler: { flex: 1 } }));
