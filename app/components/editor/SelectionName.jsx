import { useState } from "react";
import { View } from "react-native";

import { ELEMENT_FIELDS } from "../../../modules/kinds/index.js";
import { t } from "../../../modules/text/index.js";
import Icon from "../Icon.jsx";
import RenameForm from "../library/RenameForm.jsx";
import Sheet from "../Sheet.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./inspector.styles.js";

/** The inspector's heading. A tap on it edits the element's `ownName`, unless that is null. */
export default function SelectionName({ name, ownName, detail, onRename }) {
  const styles = useStyles();
  const [isRenaming, setRenaming] = useState(false);
  const canRename = ownName !== null;

  const words = (
    <>
      <View style={styles.centredRow}>
        <Text role="heading" aria-level={2} variant="strong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {canRename && <Icon name="create-outline" tone="faint" small />}
      </View>
      {detail ? (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {detail}
        </Text>
      ) : null}
    </>
  );
  if (!canRename) return <View style={styles.heading}>{words}</View>;

  function rename(typed) {
    onRename(typed);
    setRenaming(false);
  }

  return (
    <>
      <Touchable
        aria-label={t("editor:inspector.rename", { name })}
        style={styles.heading}
        onPress={() => setRenaming(true)}
      >
        {words}
      </Touchable>
      <Sheet
        visible={isRenaming}
        title={t("editor:inspector.renameTitle")}
        onClose={() => setRenaming(false)}
      >
        <RenameForm
          field={ELEMENT_FIELDS.name}
          name={ownName}
          placeholder={ownName ? undefined : name}
          onRename={rename}
        />
      </Sheet>
    </>
  );
}
