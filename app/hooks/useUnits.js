import { useSelector } from "react-redux";

import { selectUnits } from "../store/settingsSlice.js";

/** The settings that the formatters in modules/text take as their `units`. */
export const useUnits = () => useSelector(selectUnits);
