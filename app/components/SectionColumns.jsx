import { FlatList, useWindowDimensions } from "react-native";

import { useTheme } from "../context/ThemeContext.jsx";
import useStyles from "./layout.styles.js";

// In screens. Every section stays mounted, so that none is missing on coming back to a scrolled list.
const WINDOW_SIZE = 61;

/** A long list of Sections, two abreast where there is room. Each is `renderSection(item, style)`. */
export default function SectionColumns({ items, header, renderSection }) {
  const styles = useStyles();
  const columns = useWindowDimensions().width > 2 * useTheme().widths.dialog ? 2 : 1;
  return (
    <FlatList
      key={columns}
      numColumns={columns}
      data={items}
      renderItem={({ item }) => renderSection(item, columns > 1 && styles.grid)}
      initialNumToRender={2}
      windowSize={WINDOW_SIZE}
      ListHeaderComponent={header}
      columnWrapperStyle={columns > 1 ? styles.sectionPair : undefined}
      contentContainerStyle={styles.sections}
    />
  );
}
