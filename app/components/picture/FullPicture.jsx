import { ScrollView, useWindowDimensions, View } from "react-native";

import { catchesLight, elementName } from "../../../modules/kinds/index.js";
import { t } from "../../../modules/text/index.js";
import { usePicture } from "../../hooks/picture/usePictureTaker.js";
import { useSignal } from "../../hooks/useSignal.js";
import Chip from "../Chip.jsx";
import Sheet from "../Sheet.jsx";
import Comparison from "./Comparison.jsx";
import Findings from "./Findings.jsx";
import Loupe from "./Loupe.jsx";
import useStyles from "./picture.styles.js";
import PictureDeck from "./PictureDeck.jsx";
import PictureFrame from "./PictureFrame.jsx";
import Subjects from "./Subjects.jsx";

function Targets({ elements, chosenId, onChoose }) {
  const styles = useStyles();
  const targets = elements.filter(catchesLight);
  if (targets.length < 2) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      <View role="radiogroup" aria-label={t("picture:targets")} style={styles.tiles}>
        {targets.map((target) => (
          <Chip
            key={target.id}
            label={elementName(target, elements)}
            selected={target.id === chosenId}
            onPress={() => onChoose(target.id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

/** Picture at full size, as a camera: a viewfinder, and its deck below or beside it. */
export default function FullPicture({ taker, elements, name, controlOf, onAdd, onClose }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isBeside = width > height;
  const picture = usePicture(taker.picture);
  const settings = useSignal(taker.settings);
  const { loupe, before } = settings;
  const target = elements.find(({ id }) => id === picture?.targetId);

  function close() {
    taker.change({ loupe: null });
    onClose();
  }

  function add(presetId) {
    taker.change({ targetId: undefined });
    onAdd(presetId);
  }

  const overlay = (side) =>
    loupe ? <Loupe {...{ taker, loupe, side }} /> : before && <Comparison {...{ before, side }} />;
  return (
    <Sheet fills title={t("picture:title")} onClose={close}>
      <View style={[styles.camera, isBeside && styles.beside]}>
        <PictureFrame picture={picture}>{overlay}</PictureFrame>
        <View style={isBeside ? styles.side : styles.below}>
          <ScrollView contentContainerStyle={styles.controls}>
            <Targets
              elements={elements}
              chosenId={picture?.targetId}
              onChoose={(targetId) => taker.change({ targetId })}
            />
            {picture && (
              <Findings
                picture={picture}
                onAdd={onAdd && add}
                onResetExposure={taker.startAfresh}
              />
            )}
            {picture?.pixels && target && controlOf?.(target)}
            {picture?.subject && (
              <Subjects
                chosenId={picture.subject}
                wraps={isBeside}
                onChoose={(subject) => taker.change({ subject })}
              />
            )}
          </ScrollView>
          {picture?.pixels && <PictureDeck {...{ taker, settings, picture, name }} />}
        </View>
      </View>
    </Sheet>
  );
}
