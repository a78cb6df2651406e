import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector, useStore } from "react-redux";

import { useServices } from "../../context/ServicesContext.js";
import { useIsNumberPending, useTyping } from "../../context/TypingContext.jsx";
import { useSettleChanges } from "../../hooks/library/useSettleChanges.js";
import { editorClosed, selectHasChanges, selectScheme } from "../../store/editorSlice.js";

/** Asks before the editor is left with unsaved changes, and leaves an editor that has no scheme. */
export default function DraftGuard() {
  const store = useStore();
  const navigation = useNavigation();
  const { lifecycle } = useServices();
  const hasChanges = useSelector(selectHasChanges);
  const typing = useTyping();
  const isNumberPending = useIsNumberPending();
  const settle = useSettleChanges();

  usePreventRemove(hasChanges || isNumberPending, async ({ data }) => {
    if (!typing.settle() || !(await settle())) {
      // After a reload, a refused Back leaves the wrong address. Any change of state rewrites it.
      navigation.setParams({});
      return;
    }
    navigation.dispatch(data.action);
    if (selectHasChanges(store.getState())) store.dispatch(editorClosed());
  });

  useEffect(() => (hasChanges ? lifecycle.guardExit() : undefined), [hasChanges, lifecycle]);

  useEffect(() => {
    if (!selectScheme(store.getState())) navigation.popTo("home", { screen: "studio" });
  }, [navigation, store]);

  return null;
}
