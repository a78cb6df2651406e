import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { FlatList, View } from "react-native";

import { useTheme } from "../../context/ThemeContext.jsx";
import { fitColumns, inRows } from "../../utils/grid.js";
import SectionLabel from "../SectionLabel.jsx";
import ExampleCard from "./ExampleCard.jsx";
import useStyles from "./ExampleGrid.styles.js";

export default function ExampleGrid({ sections, empty }) {
  const styles = useStyles();
  const { space, widths } = useTheme();
  const [width, setWidth] = useState(0);
  const list = useRef(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [sections]);

  const { columns, cellWidth } = fitColumns(width - 2 * space.gutter, widths.card, space.lg);
  const rows = sections.flatMap(({ title, examples }) =>
    inRows(examples, columns).map((cards, i) => ({
      key: cards[0].id,
      heading: i === 0 && `${title} · ${examples.length}`,
      cards,
    })),
  );

  const renderRow = ({ item }) => (
    <View>
      {item.heading && <SectionLabel style={styles.heading}>{item.heading}</SectionLabel>}
      <View style={styles.row}>
        {item.cards.map((example) => (
          <ExampleCard key={example.id} example={example} width={cellWidth} />
        ))}
      </View>
    </View>
  );

  // A covered screen measures zero in a browser; keeping the old width keeps the scroll position.
  const measure = ({ nativeEvent }) => setWidth((old) => nativeEvent.layout.width || old);

  return (
    <View style={styles.grid} onLayout={measure}>
      {width > 0 && (
        <FlatList
          ref={list}
          testID="example-grid"
          data={rows}
          renderItem={renderRow}
          initialNumToRender={3}
          maxToRenderPerBatch={1}
          windowSize={9}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListEmptyComponent={empty}
        />
      )}
    </View>
  );
}
