import { useEffect } from "react";

import { useSetting } from "./useSetting.js";

/** A first-use hint as `{isShown, dismiss}`. Once dismissed or `learnt`, its `id` stays away. */
export function useHint(id, learnt) {
  const [dismissed, setDismissed] = useSetting("dismissedHints");
  const isShown = !dismissed.includes(id);
  useEffect(() => {
    if (learnt && isShown) setDismissed([...dismissed, id]);
  }, [dismissed, id, isShown, learnt, setDismissed]);
  return { isShown, dismiss: () => setDismissed([...dismissed, id]) };
}
