import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { useServices } from "../../context/ServicesContext.js";
import { schemeOpened } from "../../store/editorSlice.js";
import { asNewScheme } from "../../store/library/changes.js";
import { useSettleChanges } from "./useSettleChanges.js";

export const showEditor = (navigation) => navigation.navigate("editor", undefined, { pop: true });

/**
 * `await open(scheme)` opens a new, unsaved copy in the editor; with `{saved}`, or `{changed}` for
 * a draft, the scheme itself. It is false if the user stayed with their unsaved work.
 */
export function useOpenInStudio() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { newId } = useServices();
  const settle = useSettleChanges();

  return useCallback(
    async (given, { saved = false, changed = false } = {}) => {
      if (!(await settle())) return false;
      const scheme = saved || changed ? given : asNewScheme(given, newId());
      dispatch(schemeOpened({ scheme, saved, changed }));
      showEditor(navigation);
      return true;
    },
    [dispatch, navigation, newId, settle],
  );
}
