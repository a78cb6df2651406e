import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";

import SchemePreview from "../board/SchemePreview.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./ExampleCard.styles.js";

const PICTURE_SHAPE = 3 / 4;

function ExampleCard({ example, width, brief }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      testID="example-card"
      aria-label={`${example.title}, ${example.category}`}
      onPress={() => navigation.navigate("Example", { id: example.id })}
      style={[styles.card, { width }]}
    >
      <SchemePreview
        scheme={example.scheme}
        palette="dark"
        width={width - 2}
        height={Math.round(width * PICTURE_SHAPE)}
      />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {example.title}
        </Text>
        {!brief && (
          <Text variant="detail" tone="muted">
            {example.idea}
          </Text>
        )}
        <Text variant="caption" tone="faint" style={styles.category}>
          {example.category}
        </Text>
      </View>
    </Touchable>
  );
}

export default memo(ExampleCard);
