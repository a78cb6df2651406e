import { memo, startTransition, useState } from "react";
import { ScrollView, View } from "react-native";

import { KIND_NAMES, KINDS } from "../../../modules/kinds/index.js";
import { PRESETS } from "../../../modules/studio/index.js";
import { say, t } from "../../../modules/text/index.js";
import IconButton from "../IconButton.jsx";
import SectionLabel from "../SectionLabel.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import ElementPicture from "./ElementPicture.jsx";
import useStyles from "./Palette.styles.js";
import PresetFinder from "./PresetFinder.jsx";
import Strip from "./Strip.jsx";
import StripButton from "./StripButton.jsx";

const PICTURES = {
  small: { kind: { width: 44, height: 30 }, preset: { width: 76, height: 40 } },
  large: { kind: { width: 52, height: 46 }, preset: { width: 76, height: 68 } },
};

/**
 * The ten kinds, and under them the presets of the chosen one. A tap on a preset adds it. In a panel
 * they stand in `columns`, and without those they slide in one row.
 */
export default memo(function Palette({ columns, roomy, onAdd }) {
  const styles = useStyles();
  const [chosen, setChosen] = useState(KIND_NAMES[0]);
  const [isFinding, setFinding] = useState(false);
  const pictures = PICTURES[roomy ? "large" : "small"];
  // The board is drawn once the editor has been laid out, and these pictures after it.
  const [isDue, setDue] = useState(false);
  const onLayout = () => startTransition(() => setDue(true));

  const kinds = (
    <View
      role="tablist"
      aria-label={t("editor:palette.title")}
      style={styles.kinds}
      onLayout={onLayout}
    >
      {KIND_NAMES.map((kind) => (
        <Touchable
          key={kind}
          role="tab"
          aria-selected={kind === chosen}
          style={[styles.kind, columns === 2 && styles.paired, kind === chosen && styles.chosen]}
          ticks
          onPress={() => setChosen(kind)}
        >
          <ElementPicture element={isDue && PRESETS[kind][0].element} {...pictures.kind} />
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
      aria-label={t("editor:palette.add", { name: say(label) })}
      style={[styles.preset, columns ? styles[`oneOf${columns}`] : styles.sliding]}
      onPress={() => onAdd(element)}
    >
      <ElementPicture lit element={isDue && element} {...pictures.preset} />
      <View style={styles.caption}>
        <Text variant="caption" style={styles.name}>
          {say(label)}
        </Text>
      </View>
    </Touchable>
  ));

  const find = {
    "aria-label": t("editor:palette.findTitle"),
    icon: "search-outline",
    onPress: () => setFinding(true),
  };

  return (
    <>
      {columns ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.panel}>
          {kinds}
          <View style={styles.heading}>
            <SectionLabel style={styles.fill}>{t(`kinds:add.${chosen}`)}</SectionLabel>
            <IconButton tone="muted" {...find} />
          </View>
          <View style={styles.presets}>{presets}</View>
        </ScrollView>
      ) : (
        <View style={styles.deck}>
          {kinds}
          <View style={styles.row}>
            <Strip key={chosen}>{presets}</Strip>
            <StripButton caption={t("editor:palette.find")} {...find} />
          </View>
        </View>
      )}
      {isFinding && <PresetFinder onAdd={onAdd} onClose={() => setFinding(false)} />}
    </>
  );
});
