import { memo } from "react";
import { View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";

import { varietyOf } from "../../../modules/kinds/index.js";
import { isCemented } from "../../../modules/studio/index.js";
import { say } from "../../../modules/text/index.js";
import { selectChosenItems, selectSelectionName } from "../../store/editorCommands.js";
import { selectContent } from "../../store/editorSlice.js";
import IconButton from "../IconButton.jsx";
import Text from "../Text.jsx";
import useStyles from "./InspectorHeader.styles.js";

function selectSummary(state) {
  const { elements, annotations } = selectChosenItems(state);
  const hasElements = elements.length > 0;
  const only = elements.length === 1 && annotations.length === 0 && elements[0];
  const variety = only && varietyOf(only);
  return {
    name: selectSelectionName(state),
    variety: variety && say(variety),
    isJoined: only && isCemented(only, selectContent(state).elements),
    hasElements,
    isLocked: hasElements && elements.every(({ locked }) => locked),
    isOff: hasElements && elements.every(({ enabled }) => !enabled),
  };
}

/** The selection's name, and what can be done to it as a whole. */
export default memo(function InspectorHeader({ isDeck, commands }) {
  const styles = useStyles();
  const { name, variety, isJoined, hasElements, isLocked, isOff } = useSelector(
    selectSummary,
    shallowEqual,
  );
  const detail = [isLocked && "Locked", isOff && "Off", isJoined && "Cemented", variety]
    .filter(Boolean)
    .join(" · ");
  return (
    <View style={[styles.header, !isDeck && styles.ruled]}>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="strong" numberOfLines={1}>
          {name}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
      <IconButton label="Duplicate" icon="copy-outline" onPress={commands.duplicate} />
      {hasElements && (
        <>
          <IconButton
            label="Lock"
            icon={isLocked ? "lock-closed" : "lock-open-outline"}
            active={isLocked}
            onPress={() => commands.flag({ locked: !isLocked })}
          />
          <IconButton
            label="Switch off"
            icon="power-outline"
            active={isOff}
            onPress={() => commands.flag({ enabled: isOff })}
          />
        </>
      )}
      <IconButton
        label="Delete"
        icon="trash-outline"
        tone="danger"
        disabled={isLocked}
        onPress={commands.remove}
      />
    </View>
  );
});
