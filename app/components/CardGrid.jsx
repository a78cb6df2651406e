import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";

import { useTheme } from "../context/ThemeContext.jsx";
import { fitColumns, inGroupsOf } from "../utils/grid.js";
import useStyles from "./layout.styles.js";
import SectionLabel from "./SectionLabel.jsx";

/**
 * A long list of `sections`, as `[{title, items}]`, each item drawn by `renderCard(item, width)`.
 * It scrolls back to the top when `rewindOn` changes.
 */
export default function CardGrid({ sections, renderCard, header, empty, rewindOn, testID }) {
  const styles = useStyles();
  const { space, wide, widths } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(wide ? 0 : windowWidth);
  const list = useRef(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [rewindOn]);

  const { columns, cellWidth } = fitColumns(width - 2 * space.gutter, widths.card, space.lg);
  const rows = sections.flatMap(({ title, items }) =>
    inGroupsOf(columns, items).map((cards, i) => ({
      key: cards[0].id,
      heading: i === 0 && `${title} · ${items.length}`,
      cards,
    })),
  );

  const renderRow = ({ item }) => (
    <View style={styles.gutter}>
      {item.heading && <SectionLabel style={styles.gridHeading}>{item.heading}</SectionLabel>}
      <View style={styles.gridRow}>{item.cards.map((card) => renderCard(card, cellWidth))}</View>
    </View>
  );

  // A covered screen measures zero in a browser; keeping the old width keeps the scroll position.
  const measure = ({ nativeEvent }) => setWidth((old) => nativeEvent.layout.width || old);

  return (
    <View style={styles.grid} onLayout={measure}>
      {width > 0 && (
        <FlatList
          ref={list}
          testID={testID}
          data={rows}
          renderItem={renderRow}
          initialNumToRender={header ? 1 : 3}
          maxToRenderPerBatch={1}
          windowSize={9}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.gridContent}
          ListHeaderComponent={header}
          ListEmptyComponent={<View>{empty}</View>}
        />
      )}
    </View>
  );
}
