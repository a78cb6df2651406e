import { useDeferredValue } from "react";
import { View } from "react-native";

/** Its children; but if the render that mounts it `isSlow`, they come in a later one of their own. */
export default function LaterIf({ isSlow, children }) {
  return useDeferredValue(true, !isSlow) ? children : <View aria-busy />;
}
