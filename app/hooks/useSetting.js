import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";

import { keyedBy } from "../../modules/basics/index.js";
import { t } from "../../modules/text/index.js";
import { useLanguage } from "../context/LanguageContext.jsx";
import { SETTING_CHOICES, settingsChanged } from "../store/settingsSlice.js";

/** One stored setting, as `[value, setValue]`. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const stored = useSelector((state) => state.settings[name]);
  const { signConvention } = useLanguage().shown;
  const value = name === "signConvention" ? (stored ?? signConvention) : stored;
  const setValue = useCallback(
    (next) => dispatch(settingsChanged({ [name]: next })),
    [dispatch, name],
  );
  return [value, setValue];
}

/** The label of each value that a setting may have. */
export const settingChoices = (name) =>
  keyedBy(SETTING_CHOICES[name], (id) => t(`settings:choices.${name}.${id}`));
