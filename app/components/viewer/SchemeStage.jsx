import { useIsFocused } from "@react-navigation/native";
import { useImperativeHandle, useState } from "react";
import { View } from "react-native";

import { keyedBy } from "../../../modules/basics/index.js";
import { offersPicture } from "../../../modules/instruments/index.js";
import { t } from "../../../modules/text/index.js";
import { canShowIn3D, fallbackNote } from "../../../modules/viewer/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import Button from "../Button.jsx";
import Icon from "../Icon.jsx";
import PictureStage from "../picture/PictureStage.jsx";
import Segmented from "../Segmented.jsx";
import Text from "../Text.jsx";
import BenchView from "./BenchView.jsx";
import FlatView from "./FlatView.jsx";
import useStyles from "./viewer.styles.js";

/**
 * A scheme to look at, filling its parent. It opens in 3D, and falls back to 2D with a note;
 * choosing 3D then tries again. With `onElements` it can be handled in 2D, and `onReset` adds Reset.
 * Its `ref` has showFlat().
 */
export default function SchemeStage({ ref, scheme, supports3D, onElements, onReset }) {
  const styles = useStyles();
  const { announce } = useMessages();
  const [view, setView] = useState("3d");
  const [note, setNote] = useState(null);
  // A screen under another stays mounted, and need not hold on to the GPU.
  const isInFront = useIsFocused();
  const offers3D = supports3D || canShowIn3D(scheme);
  const views = ["2d", offers3D && "3d", offersPicture(scheme.elements) && "picture"].filter(
    Boolean,
  );
  const shown = views.includes(view) ? view : "2d";
  useImperativeHandle(ref, () => ({ showFlat: () => setView("2d") }), []);

  function choose(chosen) {
    setView(chosen);
    if (chosen === "3d") setNote(null);
  }

  function fallBack(failure) {
    setView("2d");
    setNote(fallbackNote(failure));
    announce(fallbackNote(failure));
  }

  return (
    <View style={styles.stage}>
      {note && (
        <View role="note" style={styles.note}>
          <Icon name="information-circle-outline" tone="muted" small />
          <Text variant="detail" tone="muted" style={styles.words}>
            {note}
          </Text>
        </View>
      )}
      {views.length > 1 && (
        <Segmented
          label={t("viewer:views.label")}
          choices={keyedBy(views, (id) => t(`viewer:views.${id}`))}
          value={shown}
          onChange={choose}
          style={styles.views}
        />
      )}
      {shown === "2d" && <FlatView scheme={scheme} onElements={onElements} />}
      {shown === "3d" && isInFront && <BenchView scheme={scheme} onUnavailable={fallBack} />}
      {shown === "picture" && <PictureStage elements={scheme.elements} name={scheme.name} />}
      {onReset && (
        <Button
          compact
          icon="refresh"
          label={t("viewer:tools.reset")}
          style={styles.reset}
          onPress={onReset}
        />
      )}
    </View>
  );
}
