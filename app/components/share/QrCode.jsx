import { useMemo, useState } from "react";
import { PixelRatio, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { t } from "../../../modules/text/index.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import Button from "../Button.jsx";
import EmptyState from "../EmptyState.jsx";
import Text from "../Text.jsx";
import useStyles from "./share.styles.js";

// What the largest code holds.
const MOST_CHARACTERS = 2953;

const loadEncoder = () => import("../../utils/qrCode.js");

/** The largest side that gives each module whole pixels, so that no edge is blurred. */
function sideFor({ size }, { width, height }) {
  const pixels = Math.floor((Math.min(width, height) * PixelRatio.get()) / size);
  return (pixels * size) / PixelRatio.get();
}

/** A link as a QR code, as large as its parent allows: `<Sheet fills><QrCode link /></Sheet>`. */
export default function QrCode({ link, caption = t("share:qrCode.caption") }) {
  const styles = useStyles();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const { loaded, retry } = useLoaded(loadEncoder);
  const fits = encodeURI(link).length <= MOST_CHARACTERS;
  const code = useMemo(() => fits && loaded?.qrCodeOf(link), [fits, loaded, link]);

  if (!fits) {
    return (
      <EmptyState
        icon="qr-code-outline"
        title={t("share:qrCode.tooLarge")}
        message={t("share:qrCode.sendInstead")}
      />
    );
  }
  return (
    <View style={styles.qrPage}>
      <View style={styles.qrRoom} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        {retry && <Button label={t("common:notLoaded.retry")} onPress={retry} />}
        {code && (
          <View accessible role="img" aria-label={t("share:qrCode.title")} style={styles.qrCode}>
            <Svg
              width={sideFor(code, room)}
              height={sideFor(code, room)}
              viewBox={`0 0 ${code.size} ${code.size}`}
            >
              <Rect width={code.size} height={code.size} rx={2} fill="white" />
              <Path d={code.d} fill="black" />
            </Svg>
          </View>
        )}
      </View>
      <Text tone="muted" style={styles.qrCaption}>
        {retry ? t("common:notLoaded.message") : caption}
      </Text>
    </View>
  );
}
