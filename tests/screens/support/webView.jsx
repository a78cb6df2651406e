import { waitFor } from "@testing-library/react-native";
import { useImperativeHandle, useLayoutEffect, useState } from "react";
import { Platform } from "react-native";

import { useLatest } from "../../../app/hooks/useLatest.js";

/** The page's side of each WebView that is mounted. */
export const webViews = new Set();

/** What the page and the system can do, by the callbacks that react-native-webview documents. */
const pageSideOf = (html, getProps) => ({
  html,
  /** What the app has posted to the page. */
  inbox: [],
  postToApp: (data) => getProps().onMessage({ nativeEvent: { data } }),
  mayLoad: (url) => getProps().onShouldStartLoadWithRequest({ url }),
  die() {
    const { onRenderProcessGone: android, onContentProcessDidTerminate: ios } = getProps();
    Platform.select({ android, ios })({ nativeEvent: {} });
  },
});

/** Stands in for react-native-webview. */
export function WebView({ ref, source, ...props }) {
  const getProps = useLatest(props);
  const [view] = useState(() => pageSideOf(source.html, getProps));
  useImperativeHandle(ref, () => ({ postMessage: (text) => view.inbox.push(JSON.parse(text)) }));
  useLayoutEffect(() => {
    webViews.add(view);
    return () => void webViews.delete(view);
  }, [view]);
  return null;
}

export async function findWebView() {
  await waitFor(() => expect(webViews.size).toBe(1), { timeout: 20_000 });
  return [...webViews][0];
}
