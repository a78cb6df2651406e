import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";

import { t } from "../../modules/text/index.js";
import { SETTING_CHOICES, settingsChanged } from "../store/settingsSlice.js";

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

/** The label of each value that a setting may have. */
export const settingChoices = (name) =>
  Object.fromEntries(SETTING_CHOICES[name].map((id) => [id, t(`settings:choices.${name}.${id}`)]));
