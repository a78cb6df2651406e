import { useImperativeHandle, useState } from "react";
import { View } from "react-native";

/** Stands in for react-native-webview. What the app posts to the page gathers in its `inbox` prop. */
export function WebView({ ref, ...props }) {
  const [inbox] = useState([]);
  useImperativeHandle(ref, () => ({ postMessage: (text) => inbox.push(JSON.parse(text)) }));
  return <View testID="web-view" inbox={inbox} {...props} />;
}
