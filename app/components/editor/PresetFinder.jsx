import { useState } from "react";
import { View } from "react-native";

import { KIND_NAMES, KINDS } from "../../../modules/kinds/index.js";
import { PRESETS } from "../../../modules/studio/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useFocusReturn } from "../../hooks/useFocusReturn.js";
import { matcherFor } from "../../utils/search.js";
import Chip from "../Chip.jsx";
import SearchField from "../SearchField.jsx";
import SectionLabel from "../SectionLabel.jsx";
import Sheet from "../Sheet.jsx";
import Text from "../Text.jsx";
import ElementPicture from "./ElementPicture.jsx";
import useStyles from "./Palette.styles.js";

function presetsMatching(query) {
  const matches = matcherFor(query) ?? (() => true);
  return KIND_NAMES.map((kind) => {
    const title = say(KINDS[kind].label);
    const presets = PRESETS[kind].filter(({ label }) => matches(`${say(label)} ${title}`));
    return { kind, title, presets };
  }).filter(({ presets }) => presets.length > 0);
}

/** Every preset by name, for someone who does not know which kind holds it. */
export default function PresetFinder({ onAdd, onClose }) {
  const styles = useStyles();
  const { hasMouse } = useServices().device;
  const [query, setQuery] = useState("");
  const groups = presetsMatching(query);
  useFocusReturn();

  function add(element) {
    onClose();
    onAdd(element);
  }

  return (
    <Sheet title={t("editor:palette.findTitle")} onClose={onClose}>
      <SearchField
        autoFocus={hasMouse}
        label={t("editor:palette.search")}
        query={query}
        onSearch={setQuery}
      />
      <View style={styles.found}>
        {groups.map(({ kind, title, presets }) => (
          <View key={kind} style={styles.group}>
            <View style={styles.heading}>
              <ElementPicture element={PRESETS[kind][0].element} width={36} height={28} />
              <SectionLabel>{title}</SectionLabel>
            </View>
            <View style={styles.presets}>
              {presets.map(({ id, label, element }) => (
                <Chip
                  key={id}
                  label={say(label)}
                  aria-label={t("editor:palette.add", { name: say(label) })}
                  onPress={() => add(element)}
                />
              ))}
            </View>
          </View>
        ))}
        {groups.length === 0 && <Text tone="muted">{t("editor:palette.noMatch")}</Text>}
      </View>
    </Sheet>
  );
}
