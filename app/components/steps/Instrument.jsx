import { useMemo } from "react";
import { View } from "react-native";

import { profilePlot, spectrumPlot } from "../../../modules/drawing/index.js";
import { t } from "../../../modules/text/index.js";
import { useComputed } from "../../hooks/compute/useComputed.js";
import { useSignal } from "../../hooks/useSignal.js";
import Figure from "../measure/Figure.jsx";
import Text from "../Text.jsx";
import StepPicture from "./StepPicture.jsx";
import useStyles from "./steps.styles.js";

const PLOTS = {
  profile: ({ pattern }, frame) => profilePlot(pattern, frame).shapes,
  spectrum: ({ hit }, frame) => spectrumPlot(hit.spectrum, frame),
};

export function Caption({ id }) {
  const styles = useStyles();
  return (
    <Text variant="detail" tone="muted" style={styles.centred}>
      {t(`steps:instruments.${id}`)}
    </Text>
  );
}

/** It spans the whole screen, so that a pattern that widens is seen to. */
function Plot({ kind, of: elementId, elements, meanwhile }) {
  const styles = useStyles();
  const input = useMemo(() => {
    const screen = elements.find(({ id }) => id === elementId);
    return screen
      ? { elements, elementId, rangeMm: [-0.5, 0.5].map((end) => end * screen.props.lengthMm) }
      : null;
  }, [elements, elementId]);
  const { value: profile } = useComputed("profile", input, { hasDraft: true });
  if (!profile) return profile === null ? <Caption id="dark" /> : meanwhile;
  return (
    <Figure
      label={t(`steps:instruments.${kind}`)}
      draw={PLOTS[kind]}
      data={profile}
      style={styles.fill}
    />
  );
}

/** What lands on one screen or detector, under the board. */
export default function Instrument({ scheme, shown, isLit, ...instrument }) {
  const styles = useStyles();
  const elements = useSignal(shown, (lit) => lit?.elements) ?? scheme.elements;
  const Shown = instrument.kind === "picture" ? StepPicture : Plot;
  return (
    <View style={styles.instrument}>
      {isLit ? (
        <Shown {...instrument} elements={elements} meanwhile={<Caption id="busy" />} />
      ) : (
        <Caption id="off" />
      )}
    </View>
  );
}
