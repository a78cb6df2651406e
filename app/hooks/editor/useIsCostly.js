import { useSelector } from "react-redux";

import { selectContent } from "../../store/editorSlice.js";
import { isCostly } from "../board/useTrace.js";

const selectIsCostly = (state) => isCostly(selectContent(state)?.elements ?? []);

export const useIsCostly = () => useSelector(selectIsCostly);
