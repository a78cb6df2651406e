import { useLiveText } from "../hooks/useLiveText.js";
import { writeContent } from "../utils/writeText.js";
import Text from "./Text.jsx";

/** A Text that shows `textOf` the value `of` a signal, without a render of anything around it. */
export default function LiveText({ of: signal, textOf, ...props }) {
  const [text, ref] = useLiveText(signal, textOf, writeContent);
  return (
    <Text ref={ref} {...props}>
      {text}
    </Text>
  );
}
