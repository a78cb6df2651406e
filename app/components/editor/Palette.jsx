import { memo, useState } from "react";
import { ScrollView, View } from "react-native";

import { KIND_NAMES, KINDS } from "../../../modules/scheme/index.js";
import { PRESETS } from "../../../modules/studio/index.js";
import { say, t } from "../../../modules/text/index.js";
import SectionLabel from "../SectionLabel.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import ElementPicture from "./ElementPicture.jsx";
import useStyles from "./Palette.styles.js";
import Strip from "./Strip.jsx";

const PICTURES = {
  small: { kind: { width: 44, height: 30 }, preset: { width: 76, height: 46 } },
  large: { kind: { width: 52, height: 46 }, preset: { width: 76, height: 68 } },
};

/** The ten kinds, and under them the presets of the chosen one. A tap on a preset adds it. */
export default memo(function Palette({ layout, roomy, onAdd }) {
  const styles = useStyles();
  const [chosen, setChosen] = useState(KIND_NAMES[0]);
  const pictures = PICTURES[roomy ? "large" : "small"];

  const kinds = (
    <View role="tablist" aria-label="Palette" style={styles.kinds}>
      {KIND_NAMES.map((kind) => (
        <Touchable
          key={kind}
          role="tab"
          aria-selected={kind === chosen}
          style={[
            styles.kind,
            layout === "flanked" && styles.paired,
            kind === chosen && styles.chosen,
          ]}
          ticks
          onPress={() => setChosen(kind)}
        >
          <ElementPicture
            element={PRESETS[kind][0].element}
            {...(layout === "flanked" ? PICTURES.small : pictures).kind}
          />
          <Text variant="caption" tone={kind === chosen ? "accent" : "muted"} numberOfLines={1}>
            {say(KINDS[kind].label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  const presets = PRESETS[chosen].map(({ id, label, element }) => (
    <Touchable
      key={id}
      aria-label={`Add ${say(label)}`}
      style={[styles.preset, styles[`${layout}Preset`]]}
      onPress={() => onAdd(element)}
    >
      <ElementPicture lit element={element} {...pictures.preset} />
      <View style={styles.caption}>
        <Text variant="caption" style={styles.name}>
          {say(label)}
        </Text>
      </View>
    </Touchable>
  ));

  if (layout === "deck") {
    return (
      <View style={styles.deck}>
        {kinds}
        <Strip key={chosen} bleeds>
          {presets}
        </Strip>
      </View>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      {kinds}
      <SectionLabel>{t(`kinds:add.${chosen}`)}</SectionLabel>
      <View style={styles.presets}>{presets}</View>
    </ScrollView>
  );
});
