import { useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useImageExports } from "../../context/ImageExportsContext.jsx";
import { useShareImage } from "../../hooks/share/useShareImage.js";
import ViewerPage from "../viewer/ViewerPage.jsx";
import useStyles from "./share.styles.js";

function HiddenPage({ image, onDone }) {
  const styles = useStyles();
  const page = useRef(null);
  const shareImage = useShareImage();

  const start = useEffectEvent(async () => {
    await shareImage(image.name, image.draw(page.current));
    onDone();
  });
  useEffect(() => void start(), []);

  return (
    <View aria-hidden style={styles.unseen}>
      <ViewerPage ref={page} unseen label={t("share:image.making")} />
    </View>
  );
}

/** Makes the images that wait, one at a time, each in a viewer page that is out of sight. */
export default function ImageExporter() {
  const { first, removeFirst } = useImageExports();
  return first ? <HiddenPage key={first.key} image={first} onDone={removeFirst} /> : null;
}
