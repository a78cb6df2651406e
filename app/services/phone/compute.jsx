import { createRef } from "react";
import { View } from "react-native";

import { createCompute } from "../../../modules/compute/index.js";
import { createTextBridge } from "../../../modules/compute/textBridge.js";
import { useSignal } from "../../hooks/useSignal.js";
import { loadJobs } from "../../loadPart.js";
import { createSignal } from "../../utils/signals.js";
import { loadComputeScript } from "../loadComputeScript.js";
import ViewerHost from "./ViewerHost.jsx";

// A WebView with no size at all may never start.
const UNSEEN = { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" };

const pageAround = (script) => `<!doctype html><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'">
<script>${script}</script>`;

/** Runs jobs in a WebView, which has the JIT that Hermes lacks. The app renders its `Host` once. */
export function createWebViewCompute(options) {
  const shownPage = createSignal(null);
  let starts = 0;

  function connect({ onMessage, onGone }) {
    const ref = createRef();
    const bridge = createTextBridge({ post: (text) => ref.current?.postMessage(text), onMessage });
    function stop() {
      shownPage.set(null);
      onGone();
    }
    loadComputeScript().then((script) => {
      const props = { ref, html: pageAround(script), onMessage: bridge.receive, onGone: stop };
      // Android cannot use a WebView again once its renderer has gone.
      shownPage.set({ key: ++starts, props });
    }, stop);
    return bridge;
  }

  function Host() {
    const page = useSignal(shownPage);
    if (!page) return null;
    return (
      <View aria-hidden style={UNSEEN}>
        <ViewerHost key={page.key} {...page.props} />
      </View>
    );
  }

  return { ...createCompute({ ...options, connect, loadJobs }), Host };
}
