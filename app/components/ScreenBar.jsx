import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { t } from "../../modules/text/index.js";
import { useShownMessages } from "../context/MessagesContext.jsx";
import { useTheme } from "../context/ThemeContext.jsx";
import { useHasWindowControls } from "../hooks/useHasWindowControls.js";
import { useScreenFocus } from "../hooks/useScreenFocus.js";
import Dialog from "./Dialog.jsx";
import IconButton from "./IconButton.jsx";
import ReleaseOffer from "./ReleaseOffer.jsx";
import TitleBar from "./TitleBar.jsx";

/** Every screen has one: a large title on a `tab`, and a Back button anywhere else. */
export default function ScreenBar({ tab, title, pinned, children }) {
  const navigation = useNavigation();
  const { notice, problems, question } = useShownMessages(useIsFocused());
  const { wide } = useTheme();
  // Beside the tabs of a wide screen, the bar does not reach the corner.
  const isUnderControls = useHasWindowControls() && !(tab && wide);
  const bar = useScreenFocus(tab);
  // The browser shows this as the page's title. A tab's is known beforehand, which spares a render.
  const pageTitle = !tab && typeof title === "string" ? title : null;
  useEffect(
    () => void (pageTitle && navigation.setOptions({ title: pageTitle })),
    [navigation, pageTitle],
  );
  const back = !tab && (
    <IconButton label={t("common:back")} icon="chevron-back" onPress={() => navigation.goBack()} />
  );
  return (
    <>
      <TitleBar
        ref={bar}
        title={title}
        large={tab}
        indented={isUnderControls}
        leading={back}
        pinned={pinned}
        notice={notice}
        problems={problems}
      >
        {children}
      </TitleBar>
      {tab && <ReleaseOffer />}
      {question && <Dialog {...question} />}
    </>
  );
}
