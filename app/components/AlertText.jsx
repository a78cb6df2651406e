import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import Text from "./Text.jsx";

/** Words that a screen reader says as they appear. Only a browser does so for the role alone. */
export default function AlertText({ text, ...look }) {
  useEffect(() => void AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Text role="alert" tone="danger" {...look}>
      {text}
    </Text>
  );
}
