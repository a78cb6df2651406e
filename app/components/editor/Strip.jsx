import { ScrollView } from "react-native";

import { useServices } from "../../context/ServicesContext.js";
import useStyles from "./editor.styles.js";

/** A row that slides sideways. One that `bleeds` runs to the edges of the deck, past its padding. */
export default function Strip({ bleeds, ...rest }) {
  const styles = useStyles();
  const { hasMouse } = useServices().device;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={hasMouse}
      style={bleeds && styles.bleeding}
      contentContainerStyle={[styles.stripContent, bleeds && styles.inset]}
      {...rest}
    />
  );
}
