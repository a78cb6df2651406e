import { useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { t } from "../../modules/text/index.js";
import Button from "../components/Button.jsx";
import DeadEnd from "../components/DeadEnd.jsx";
import LazyNote from "../components/notes/LazyNote.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import ShareButton from "../components/share/ShareButton.jsx";
import SchemeStage from "../components/viewer/SchemeStage.jsx";
import Viewfinder from "../components/Viewfinder.jsx";
import { withElements } from "../content/examples/changes.js";
import { findExample } from "../content/examples/index.js";
import { useOpenInStudio } from "../hooks/library/useOpenInStudio.js";
import useStyles from "./ExampleScreen.styles.js";

function Example({ example }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const openInStudio = useOpenInStudio();
  const stage = useRef(null);
  const original = example.scheme;
  const { light } = original.overlays;
  const [scheme, setScheme] = useState(original);
  const [experimentId, setExperimentId] = useState(null);

  // Questions and the note both speak of the example as it comes.
  function startExperiment(id) {
    setExperimentId(id);
    setScheme(original);
    // 3D draws only rays, in which the answer might not show.
    if (id && light !== "rays") stage.current.showFlat();
  }

  const beside = width > height;
  return (
    <Screen>
      <ScreenBar title={example.title}>
        <ShareButton scheme={scheme} />
      </ScreenBar>
      <View style={[styles.body, beside && styles.bodyBeside]}>
        <Viewfinder style={beside ? styles.stageBeside : styles.stageAbove}>
          <SchemeStage
            ref={stage}
            scheme={scheme}
            supports3D={example.supports3D}
            onElements={(elements) => setScheme(withElements(original, elements))}
            onReset={scheme === original || experimentId ? null : () => setScheme(original)}
          />
        </Viewfinder>
        <View style={beside ? styles.readingBeside : styles.readingBelow}>
          <LazyNote
            as="NotePanel"
            hint={t(`catalog:example.hints.${light}`)}
            {...{ example, scheme, experimentId }}
            onTry={startExperiment}
            onShow={setScheme}
          />
          {!experimentId && (
            <View style={styles.actions}>
              <Button
                compact
                icon="flask-outline"
                label={t("catalog:example.experiment")}
                onPress={() => startExperiment(example.experiments[0].id)}
                style={styles.action}
              />
              <Button
                compact
                kind="primary"
                icon="prism-outline"
                label={t("catalog:example.openInStudio")}
                onPress={() => openInStudio(scheme)}
                style={styles.action}
              />
            </View>
          )}
        </View>
      </View>
    </Screen>
  );
}

export default function ExampleScreen({ route }) {
  const example = findExample(route.params.id);
  if (!example) return <DeadEnd title={t("catalog:example.missing")} />;
  return <Example key={example.id} example={example} />;
}
