import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { categoryOf } from "../../utils/catalog/catalog.js";
import SchemePreview from "../board/SchemePreview.jsx";
import Card, { pictureSize } from "../Card.jsx";
import Text from "../Text.jsx";
import useStyles from "./catalog.styles.js";

function ExampleCard({ example, width, brief, ...card }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const category = categoryOf(example);
  return (
    <Card
      testID="example-card"
      aria-label={t("catalog:card", { title: example.title, category })}
      onPress={() => navigation.navigate("example", { id: example.id })}
      width={width}
      {...card}
    >
      <SchemePreview scheme={example.scheme} palette="dark" {...pictureSize(width)} />
      <View style={styles.cardWords}>
        <Text variant="strong" numberOfLines={2}>
          {example.title}
        </Text>
        {!brief && (
          <Text variant="detail" tone="muted">
            {example.idea}
          </Text>
        )}
        <Text variant="caption" tone="faint" style={styles.cardCategory}>
          {category}
        </Text>
      </View>
    </Card>
  );
}

export default memo(ExampleCard);
