import { View } from "react-native";

import { clamp, keyedBy } from "../../../modules/basics/index.js";
import { t } from "../../../modules/text/index.js";
import { usePicture } from "../../hooks/picture/usePictureTaker.js";
import { LOUPE_WIDTH } from "../../utils/picture/createPictureTaker.js";
import PixelView from "../PixelView.jsx";
import Segmented from "../Segmented.jsx";
import useStyles from "./picture.styles.js";
import PointPane from "./PointPane.jsx";

const POWERS = [3, 10, 30];

export const FIRST_LOUPE = { x: 0.5, y: 0.5, power: POWERS[0] };

/** A round close-up, traced afresh. At the picture's edge it stays whole, and looks at the place touched. */
export default function Loupe({ taker, loupe, side }) {
  const styles = useStyles();
  const closeUp = usePicture(taker.closeUp);
  const change = (changes) => taker.change({ loupe: { ...loupe, ...changes } });
  const size = LOUPE_WIDTH * side;
  const [left, top] = [loupe.x, loupe.y].map((part) =>
    clamp(part * side - size / 2, 0, side - size),
  );
  return (
    <>
      <View
        testID="loupe"
        aria-busy={!closeUp?.isFinal}
        style={[styles.loupe, { left, top, width: size, height: size }]}
      >
        {closeUp?.pixels && <PixelView pixels={closeUp.pixels} style={styles.cover} />}
      </View>
      <PointPane label={t("picture:loupe.move")} side={side} point={loupe} onMove={change} />
      <Segmented
        label={t("picture:loupe.power")}
        choices={keyedBy(POWERS, (power) => t("picture:loupe.times", { power }))}
        value={String(loupe.power)}
        onChange={(power) => change({ power: Number(power) })}
        style={styles.powers}
      />
    </>
  );
}
