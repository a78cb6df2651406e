import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(() => ({
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
}));
