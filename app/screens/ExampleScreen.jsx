import { useWindowDimensions, View } from "react-native";

import { t } from "../../modules/text/index.js";
import Button from "../components/Button.jsx";
import Note from "../components/catalog/Note.jsx";
import Column from "../components/Column.jsx";
import DeadEnd from "../components/DeadEnd.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import SectionLabel from "../components/SectionLabel.jsx";
import ShareButton from "../components/share/ShareButton.jsx";
import Text from "../components/Text.jsx";
import SchemeStage from "../components/viewer/SchemeStage.jsx";
import Viewfinder from "../components/Viewfinder.jsx";
import { examples } from "../content/examples/index.js";
import { useOpenInStudio } from "../hooks/library/useOpenInStudio.js";
import { categoryOf } from "../utils/catalog/catalog.js";
import useStyles from "./ExampleScreen.styles.js";

export default function ExampleScreen({ route }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const openInStudio = useOpenInStudio();
  const example = examples.find(({ id }) => id === route.params.id);
  if (!example) return <DeadEnd title={t("catalog:example.missing")} />;

  const beside = width > height;
  return (
    <Screen>
      <ScreenBar title={example.title}>
        <ShareButton scheme={example.scheme} />
      </ScreenBar>
      <View style={[styles.body, beside && styles.bodyBeside]}>
        <Viewfinder style={beside ? styles.stageBeside : styles.stageAbove}>
          <SchemeStage scheme={example.scheme} supports3D={example.supports3D} />
        </Viewfinder>
        <View style={beside ? styles.readingBeside : styles.readingBelow}>
          <Column>
            <View>
              <SectionLabel>{categoryOf(example)}</SectionLabel>
              <Text variant="heading" style={styles.idea}>
                {example.idea}
              </Text>
              <Note markdown={example.note} />
              <Text variant="detail" tone="faint" style={styles.topics}>
                {t("catalog:example.topics", { topics: example.topics.join(" · ") })}
              </Text>
            </View>
          </Column>
          <Button
            kind="primary"
            icon="prism-outline"
            label={t("catalog:example.openInStudio")}
            onPress={() => openInStudio(example.scheme)}
            style={styles.open}
          />
        </View>
      </View>
    </Screen>
  );
}
