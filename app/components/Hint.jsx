import { useSetting } from "../hooks/useSetting.js";
import Banner from "./Banner.jsx";

/** A first-use hint. Mount it at the moment it helps; once dismissed, its `id` stays away. */
export default function Hint({ id, text, style }) {
  const [dismissed, setDismissed] = useSetting("dismissedHints");
  if (dismissed.includes(id)) return null;
  return (
    <Banner
      kind="hint"
      text={text}
      style={style}
      onDismiss={() => setDismissed([...dismissed, id])}
    />
  );
}
