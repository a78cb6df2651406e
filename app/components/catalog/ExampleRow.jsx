import { memo, useMemo, useRef } from "react";
import { FlatList, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { examples } from "../../content/examples/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useSetting } from "../../hooks/useSetting.js";
import { sortExamples } from "../../utils/catalog/catalog.js";
import IconButton from "../IconButton.jsx";
import SectionLabel from "../SectionLabel.jsx";
import useStyles from "./catalog.styles.js";
import ExampleCard from "./ExampleCard.jsx";

const CARD_SCALE = 0.88;
const CARDS_PER_STEP = 3;
const KEY_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

/** The whole catalog, in its order, as one row that runs from edge to edge. */
function ExampleRow() {
  const styles = useStyles();
  const { space, widths } = useTheme();
  const { hasMouse } = useServices().device;
  const [order] = useSetting("catalogSort");
  const sorted = useMemo(() => sortExamples(examples, order), [order]);
  const list = useRef(null);
  const offset = useRef(0);
  const width = Math.round(widths.card * CARD_SCALE);

  const step = (direction) =>
    list.current.scrollToOffset({
      offset: offset.current + direction * CARDS_PER_STEP * (width + space.lg),
    });

  // The row is one stop for the Tab key, or all its cards would lie before the saved schemes.
  const cards = useRef([]);
  function moveByKey(event, index) {
    if (!KEY_STEPS[event.key] || event.altKey || event.metaKey) return;
    event.preventDefault();
    cards.current[index + KEY_STEPS[event.key]]?.focus();
  }

  return (
    <View>
      <View style={styles.rowHeader}>
        <SectionLabel style={styles.rowTitle}>{t("catalog:row.title")}</SectionLabel>
        {hasMouse && (
          <>
            <IconButton
              label={t("catalog:row.earlier")}
              icon="chevron-back"
              tone="muted"
              onPress={() => step(-1)}
            />
            <IconButton
              label={t("catalog:row.later")}
              icon="chevron-forward"
              tone="muted"
              onPress={() => step(1)}
            />
          </>
        )}
      </View>
      <FlatList
        ref={list}
        horizontal
        testID="example-row"
        data={sorted}
        renderItem={({ item, index }) => (
          <View style={styles.rowCell}>
            <ExampleCard
              brief
              ref={(card) => void (cards.current[index] = card)}
              example={item}
              width={width}
              tabIndex={hasMouse && index > 0 ? -1 : 0}
              onKeyDown={(event) => moveByKey(event, index)}
            />
          </View>
        )}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.x)}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.rowContent}
      />
    </View>
  );
}

export default memo(ExampleRow);
