import { useState } from "react";

import { catchesLight, elementName } from "../../../modules/kinds/index.js";
import { say, t } from "../../../modules/text/index.js";
import { usePicture, usePictureTaker } from "../../hooks/picture/usePictureTaker.js";
import { useUnits } from "../../hooks/useUnits.js";
import IconButton from "../IconButton.jsx";
import Text from "../Text.jsx";
import ViewWithTools from "../viewer/ViewWithTools.jsx";
import FullPicture from "./FullPicture.jsx";
import useStyles from "./picture.styles.js";
import PictureFrame from "./PictureFrame.jsx";

/** Picture as one view of a SchemeStage. PictureInset explains its props. */
export default function PictureStage({ name, ...shown }) {
  const styles = useStyles();
  const units = useUnits();
  const [isOpen, setOpen] = useState(false);
  const taker = usePictureTaker({ ...shown, isLarge: true });
  const picture = usePicture(taker.picture);
  const { elements } = shown;
  const targets = elements.filter(catchesLight);
  const index = targets.findIndex(({ id }) => id === picture?.targetId);

  const tools = (
    <>
      {targets.length > 1 && (
        <IconButton
          label={t("picture:nextTarget")}
          icon="camera-reverse-outline"
          onPress={() => taker.change({ targetId: targets[(index + 1) % targets.length].id })}
        />
      )}
      <IconButton label={t("picture:open")} icon="expand-outline" onPress={() => setOpen(true)} />
    </>
  );
  return (
    <ViewWithTools tools={tools}>
      <PictureFrame
        picture={picture}
        title={targets.length > 1 && index >= 0 && elementName(targets[index], elements)}
      />
      <Text variant="caption" tone="muted" style={styles.stageNote}>
        {picture ? say(picture.note, units) : t("picture:making")}
      </Text>
      {isOpen && <FullPicture {...{ taker, name, elements }} onClose={() => setOpen(false)} />}
    </ViewWithTools>
  );
}
