import { memo } from "react";
import { View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";

import { canFlip, varietyOf } from "../../../modules/kinds/index.js";
import { isCemented } from "../../../modules/studio/index.js";
import { say, t } from "../../../modules/text/index.js";
import { selectChosenItems, selectSelectionName } from "../../store/editorCommands.js";
import { selectContent } from "../../store/editorSlice.js";
import IconButton from "../IconButton.jsx";
import useStyles from "./inspector.styles.js";
import SelectionName from "./SelectionName.jsx";

function selectSummary(state) {
  const { elements, annotations } = selectChosenItems(state);
  const only = elements.length === 1 && annotations.length === 0 && elements[0];
  const variety = only && varietyOf(only);
  const unlocked = elements.filter(({ locked }) => !locked);
  const lockedCount = elements.length - unlocked.length;
  const isLocked = lockedCount > 0 && unlocked.length === 0;
  // The switch acts on those that are not locked, so it shows their state.
  const isOff =
    elements.length > 0 && (isLocked ? elements : unlocked).every(({ enabled }) => !enabled);
  const details = [
    isLocked
      ? t("editor:state.locked")
      : lockedCount && t("editor:state.someLocked", { count: lockedCount }),
    isOff && t("editor:state.off"),
    only && isCemented(only, selectContent(state).elements) && t("editor:state.cemented"),
    variety && say(variety),
  ];
  return {
    name: selectSelectionName(state),
    ownName: only && !isLocked ? only.name : null,
    detail: details.filter(Boolean).join(" · "),
    hasElements: elements.length > 0,
    flips: only ? canFlip(only) : elements.length > 0,
    isFixed: isLocked && annotations.length === 0,
    isLocked,
    isOff,
  };
}

/** The selection's name, and what can be done to it as a whole. */
export default memo(function InspectorHeader({ form, isStacked, commands }) {
  const styles = useStyles();
  const { hasElements, flips, isFixed, isLocked, isOff, ...names } = useSelector(
    selectSummary,
    shallowEqual,
  );
  return (
    <View style={[!isStacked && styles.header, form === "list" && styles.ruled]}>
      <SelectionName {...names} onRename={commands.rename} />
      <View style={styles.actions}>
        {flips && (
          <IconButton
            label={t("editor:inspector.flip")}
            icon="swap-horizontal-outline"
            disabled={isLocked}
            onPress={commands.flip}
          />
        )}
        <IconButton
          label={t("common:duplicate")}
          icon="copy-outline"
          onPress={commands.duplicate}
        />
        {hasElements && (
          <>
            <IconButton
              label={t("editor:inspector.lock")}
              icon={isLocked ? "lock-closed" : "lock-open-outline"}
              active={isLocked}
              ticks
              onPress={() => commands.setLocked(!isLocked)}
            />
            <IconButton
              label={t("editor:inspector.switchOff")}
              icon="power-outline"
              active={isOff}
              disabled={isLocked}
              ticks
              onPress={() => commands.setEnabled(isOff)}
            />
          </>
        )}
        <IconButton
          label={t("common:delete")}
          icon="trash-outline"
          tone="danger"
          disabled={isFixed}
          onPress={commands.remove}
        />
      </View>
    </View>
  );
});
