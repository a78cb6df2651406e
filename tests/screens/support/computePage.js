import { TextDecoder, TextEncoder } from "node:util";
import { runInNewContext } from "node:vm";

import { act } from "@testing-library/react-native";
import { Platform } from "react-native";

import { findWebView } from "./webView.jsx";

/**
 * Runs the script of the page that the compute service has put in its WebView, in a context of its
 * own. `work(turns)` carries messages both ways, until all is quiet or the turns are used up.
 */
export async function loadComputePage() {
  const view = await findWebView();
  const [, script] = view.html.match(/<script>(.*)<\/script>/s);
  const listeners = {};
  const target = (name) => ({ addEventListener: (_type, hear) => (listeners[name] = hear) });
  const due = [];
  const page = {
    ...{ atob, btoa, TextDecoder, TextEncoder },
    ...target("window"),
    document: target("document"),
    ReactNativeWebView: { postMessage: (data) => due.push(() => view.postToApp(data)) },
    MessageChannel: class {
      port1 = {};
      port2 = { postMessage: () => due.push(() => this.port1.onmessage()) };
    },
  };
  runInNewContext(`self = globalThis; ${script}`, page);

  const toPage = Platform.select({ android: listeners.document, ios: listeners.window });
  async function work(turns = Infinity) {
    const { inbox } = view;
    for (let turn = 0; turn < turns && inbox.length + due.length > 0; turn++) {
      inbox.splice(0).forEach((packet) => toPage({ data: JSON.stringify(packet) }));
      await act(async () => due.shift()?.());
    }
  }
  return { view, work };
}
