import { useRef, useState } from "react";
import { View } from "react-native";

import { followAttachments } from "../../../modules/instruments/index.js";
import { encodeFragment } from "../../../modules/scheme/index.js";
import { t } from "../../../modules/text/index.js";
import Hint from "../../components/Hint.jsx";
import PresentedReadings from "../../components/present/PresentedReadings.jsx";
import useStyles from "../../components/present/present.styles.js";
import PresentedBoard from "../../components/present/PresentedBoard.jsx";
import Presenter from "../../components/present/Presenter.jsx";
import { RailButton } from "../../components/present/Rail.jsx";
import Text from "../../components/Text.jsx";
import { useMovableElements } from "../../hooks/board/useMovableElements.js";
import { useTrace } from "../../hooks/board/useTrace.js";
import { useMeter } from "../../hooks/measure/useMeter.js";
import { useElementKeys } from "../../hooks/present/useElementKeys.js";
import { useReveal } from "../../hooks/present/useReveal.js";
import { useDiagram } from "../../hooks/textbook/useDiagram.js";
import { useShortcuts } from "../../hooks/useShortcuts.js";
import { withSharedScheme } from "./withSharedScheme.jsx";

/** What is moved here is a copy, and is never saved. */
function Presentation({ scheme: handed }) {
  const styles = useStyles();
  const boardRef = useRef(null);
  const [scheme, setScheme] = useState(handed);
  const { elements, overlays } = scheme;
  const handling = useMovableElements(elements, boardRef, (moved) =>
    setScheme((old) => followAttachments({ ...old, elements: moved })),
  );
  const { rays } = useTrace(elements, handling.isDragging);
  const meter = useMeter();
  const reveal = useReveal(scheme, rays);
  const { selection } = handling;
  const diagram = useDiagram({ scheme, rays, selection, boardRef, onTap: () => false });

  const fit = () => boardRef.current.fit();
  const toggleEquation = () =>
    setScheme({ ...scheme, overlays: { ...overlays, equation: !overlays.equation } });
  useElementKeys(scheme, handling.board, () => boardRef.current);
  // A clicker's button for a blank screen sends B or a full stop.
  useShortcuts({ b: reveal.toggle, ".": reveal.toggle, 0: fit });

  return (
    <Presenter
      getLink={(links) => links.linkTo(encodeFragment(scheme))}
      title={scheme.name}
      back={{ label: t("present:light.back"), onPress: reveal.back, repeats: true }}
      forward={{ label: t("present:light.forward"), onPress: reveal.forward, repeats: true }}
      mainTools={
        <RailButton
          label={t("present:light.name")}
          icon="bulb-outline"
          active={reveal.isWhole}
          onPress={reveal.toggle}
        />
      }
      viewTools={
        <>
          <RailButton
            label={t("present:tools.equation")}
            icon="calculator-outline"
            active={overlays.equation}
            onPress={toggleEquation}
          />
          <RailButton label={t("present:tools.fit")} icon="scan-outline" onPress={fit} />
        </>
      }
      hint={<Hint id="present" text={t("present:light.hint")} learnt={!reveal.isWhole} />}
    >
      <View style={styles.fill}>
        <PresentedBoard
          ref={boardRef}
          {...{ scheme, rays }}
          {...(reveal.isWhole && diagram.board)}
          {...handling.board}
          meter={reveal.isWhole ? meter : undefined}
          conceal={reveal.conceal}
        />
        {!reveal.isWhole && (
          <Text variant="caption" tone="muted" style={styles.stage}>
            {reveal.caption}
          </Text>
        )}
      </View>
      <PresentedReadings {...{ scheme, meter }} strip={diagram.strip} isHidden={!reveal.isWhole} />
    </Presenter>
  );
}

export default withSharedScheme(Presentation);
