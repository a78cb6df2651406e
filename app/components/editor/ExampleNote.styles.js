import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  corner: { position: "absolute", right: space.sm, bottom: space.sm },
}));
