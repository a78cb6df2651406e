import { ELEMENT_FIELDS } from "../../../modules/kinds/index.js";
import { FINE_TURN_DEG } from "../../../modules/puzzles/index.js";
import { t } from "../../../modules/text/index.js";
import RulerSlider from "../fields/RulerSlider.jsx";
import IconButton from "../IconButton.jsx";
import useStyles from "./puzzles.styles.js";

const ANGLE = { ...ELEMENT_FIELDS.angleDeg, step: FINE_TURN_DEG };

/** The fine-turn ruler of the selected piece, and the way back into the toolkit. */
export default function PieceControls({ play }) {
  const styles = useStyles();
  const { selected, answer } = play;
  return (
    <>
      <RulerSlider
        field={ANGLE}
        value={selected.angleDeg}
        onChange={(angleDeg) => play.adjust({ ...selected, angleDeg }, `turn ${selected.id}`)}
        onScrubStart={answer.hold}
        onScrubEnd={answer.release}
        onScrubCancel={answer.cancel}
        style={styles.ruler}
      />
      <IconButton
        label={t("puzzles:route.takeBack")}
        icon="trash-outline"
        onPress={() => play.takeBack(selected)}
      />
    </>
  );
}
