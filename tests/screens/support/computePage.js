import { TextDecoder, TextEncoder } from "node:util";
import { runInNewContext } from "node:vm";

import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

/**
 * Runs the script of the page that the compute service has put in its WebView, in a context of its
 * own. `work(turns)` carries messages both ways, until all is quiet or the turns are used up.
 */
export async function loadComputePage() {
  const view = await screen.findByTestId("web-view", { includeHiddenElements: true });
  const [, script] = view.props.source.html.match(/<script>(.*)<\/script>/s);
  const listeners = {};
  const target = (name) => ({ addEventListener: (_type, hear) => (listeners[name] = hear) });
  const due = [];
  const toApp = (data) => view.props.onMessage({ nativeEvent: { data } });
  const page = {
    ...{ atob, btoa, TextDecoder, TextEncoder },
    ...target("window"),
    document: target("document"),
    ReactNativeWebView: { postMessage: (data) => due.push(() => toApp(data)) },
    MessageChannel: class {
      port1 = {};
      port2 = { postMessage: () => due.push(() => this.port1.onmessage()) };
    },
  };
  runInNewContext(`self = globalThis; ${script}`, page);

  const toPage = Platform.select({ android: listeners.document, ios: listeners.window });
  async function work(turns = Infinity) {
    const { inbox } = view.props;
    for (let turn = 0; turn < turns && inbox.length + due.length > 0; turn++) {
      inbox.splice(0).forEach((packet) => toPage({ data: JSON.stringify(packet) }));
      await act(async () => due.shift()?.());
    }
  }
  return { view, work };
}
