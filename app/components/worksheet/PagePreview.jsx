import { memo, useState } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { keyedBy } from "../../../modules/basics/index.js";
import { t } from "../../../modules/text/index.js";
import { PAGE_IDS } from "../../hooks/worksheet/useWorksheet.js";
import Shapes from "../board/Shapes.jsx";
import Segmented from "../Segmented.jsx";
import useStyles from "./worksheet.styles.js";

const nameOf = (id) => t(`present:worksheet.pages.${id}`);

function Part({ box: { x = 0, y = 0, width, height }, scale, shapes }) {
  const styles = useStyles();
  return (
    <View style={[styles.part, { left: x * scale, top: y * scale }]}>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        <Shapes shapes={shapes} />
      </Svg>
    </View>
  );
}

/** Either page of a Worksheet, whole, from the shapes that will be printed. */
export default memo(function PagePreview({ sheet, isBusy }) {
  const styles = useStyles();
  const [id, setId] = useState(PAGE_IDS[0]);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const scale = Math.min(room.width / sheet.width, room.height / sheet.height);
  const { shapes, diagram } = sheet.pages[id];
  return (
    <View style={styles.preview}>
      <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        <View
          accessible
          role="img"
          aria-label={nameOf(id)}
          aria-busy={isBusy}
          style={[styles.paper, { width: sheet.width * scale, height: sheet.height * scale }]}
        >
          {scale > 0 && <Part box={sheet.grid} scale={scale} shapes={diagram} />}
          {scale > 0 && <Part box={sheet} scale={scale} shapes={shapes} />}
        </View>
      </View>
      <Segmented
        label={t("present:worksheet.preview")}
        choices={keyedBy(PAGE_IDS, nameOf)}
        value={id}
        onChange={setId}
        style={styles.pages}
      />
    </View>
  );
});
