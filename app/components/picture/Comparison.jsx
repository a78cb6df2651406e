import { useState } from "react";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import Icon from "../Icon.jsx";
import PixelView from "../PixelView.jsx";
import useStyles from "./picture.styles.js";
import { Tag } from "./PictureFrame.jsx";
import PointPane from "./PointPane.jsx";

/** An earlier picture, over the left of the present one as far as a line that can be dragged. */
export default function Comparison({ before, side }) {
  const styles = useStyles();
  const [point, setPoint] = useState({ x: 0.5, y: 0.5 });
  const left = point.x * side;
  return (
    <>
      <View style={[styles.before, { width: left }]}>
        <PixelView
          pixels={before.pixels}
          style={{ width: side, height: side }}
          testID="picture-before"
        />
      </View>
      <View style={[styles.divider, { left }]} />
      <View style={[styles.grip, { left }]}>
        <Icon small name="code" tone="page" />
      </View>
      <Tag style={styles.leftTag}>{t("picture:compare.before")}</Tag>
      <Tag style={styles.rightTag}>{t("picture:compare.after")}</Tag>
      <PointPane label={t("picture:compare.move")} side={side} point={point} onMove={setPoint} />
    </>
  );
}
