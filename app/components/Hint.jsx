import { memo } from "react";

import { useHint } from "../hooks/useHint.js";
import Banner from "./Banner.jsx";

/** The banner of useHint. Mount it when it helps. */
export default memo(function Hint({ id, text, learnt, style }) {
  const { isShown, dismiss } = useHint(id, learnt);
  return isShown && <Banner kind="hint" text={text} style={style} onDismiss={dismiss} />;
});
