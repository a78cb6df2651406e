import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";

import { settingsChanged } from "../store/settingsSlice.js";

/** One stored setting, as `[value, setValue]`. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.settings[name]);
  const setValue = useCallback(
    (next) => dispatch(settingsChanged({ [name]: next })),
    [dispatch, name],
  );
  return [value, setValue];
}
