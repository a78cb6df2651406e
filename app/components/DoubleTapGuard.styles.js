import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(() => ({
  cover: { position: "absolute", inset: 0, zIndex: 2, userSelect: "none" },
}));
