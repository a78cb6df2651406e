import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useDispatch, useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { useIsNumberPending, useTyping } from "../../context/TypingContext.jsx";
import { useAskToSave } from "../../hooks/library/useAskToSave.js";
import { selectScheme } from "../../store/editorSlice.js";
import { leaveOpenScheme } from "../../store/openScheme/commands.js";
import { selectHasChanges } from "../../store/openScheme/selectors.js";

/** Asks before the editor is left with unsaved changes, and leaves an editor that has no scheme. */
export default function LeaveGuard() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { lifecycle } = useServices();
  const { warn } = useMessages();
  const isOpen = useSelector((state) => selectScheme(state) !== null);
  const hasChanges = useSelector(selectHasChanges);
  const typing = useTyping();
  const isNumberPending = useIsNumberPending();
  const askToSave = useAskToSave();
  const wasOpen = useRef(isOpen);
  const isLeaving = useRef(false);

  usePreventRemove(hasChanges || isNumberPending, async ({ data }) => {
    function leave() {
      isLeaving.current = true;
      navigation.dispatch(data.action);
    }
    const hasLeft = typing.settle() && (await dispatch(leaveOpenScheme(askToSave, leave)));
    // After a reload, a refused Back leaves the wrong address. Any change of state rewrites it.
    if (!hasLeft) navigation.setParams({});
  });

  useEffect(() => (hasChanges ? lifecycle.guardExit() : undefined), [hasChanges, lifecycle]);

  useEffect(() => {
    if (isOpen || isLeaving.current) return;
    navigation.popTo("home", { screen: "studio" });
    if (wasOpen.current) warn(t("library:leaving.deletedElsewhere"));
  }, [isOpen, navigation, warn]);

  return null;
}
