import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import Icon from "../Icon.jsx";
import useStyles from "./StepLayout.styles.js";

const UNNOTICED_PT = 8;

/** Words that scroll if they must, with an arrow for as long as more lie below. */
export default function Scroller({ style, contentStyle, children }) {
  const styles = useStyles();
  const sizes = useRef({ shown: Infinity, content: 0, offset: 0 });
  const [hasMore, setHasMore] = useState(false);
  function measure(changes) {
    const { shown, content, offset } = Object.assign(sizes.current, changes);
    setHasMore(content - offset - shown > UNNOTICED_PT);
  }
  return (
    <View style={[styles.shrinking, style]}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        style={styles.scroller}
        contentContainerStyle={contentStyle}
        onLayout={({ nativeEvent }) => measure({ shown: nativeEvent.layout.height })}
        onContentSizeChange={(_width, content) => measure({ content })}
        onScroll={({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y })}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <View style={styles.more}>
          <Icon name="chevron-down" small />
        </View>
      )}
    </View>
  );
}
