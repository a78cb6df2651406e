import { memo, useEffect } from "react";

import { useSetting } from "../hooks/useSetting.js";
import Banner from "./Banner.jsx";

/** A first-use hint. Mount it when it helps; once dismissed or `learnt`, its `id` stays away. */
export default memo(function Hint({ id, text, learnt, style }) {
  const [dismissed, setDismissed] = useSetting("dismissedHints");
  const isGone = dismissed.includes(id);
  useEffect(() => {
    if (learnt && !isGone) setDismissed([...dismissed, id]);
  }, [dismissed, id, isGone, learnt, setDismissed]);
  if (isGone) return null;
  return (
    <Banner
      kind="hint"
      text={text}
      style={style}
      onDismiss={() => setDismissed([...dismissed, id])}
    />
  );
});
