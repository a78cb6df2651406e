// The other thread's program, bundled by scripts/buildViewer.js. A Worker or a WebView runs it.
import { adoptLanguage } from "../text/index.js";
import { createRunner } from "./createRunner.js";
import { JOBS } from "./jobs.js";
import { createTextBridge } from "./textBridge.js";

// A timer would idle for 4 ms between slices, and for a second in a page that is not seen.
const { port1, port2 } = new MessageChannel();
function defer(work) {
  port1.onmessage = work;
  port2.postMessage(null);
}

function joinAsWorker(onMessage) {
  self.addEventListener("message", ({ data }) => onMessage(data));
  return (message) => self.postMessage(message);
}

function joinAsPage(onMessage) {
  const post = (text) => self.ReactNativeWebView.postMessage(text);
  const bridge = createTextBridge({ post, onMessage });
  // Android's WebView delivers messages to the document, and iOS's to the window.
  for (const target of [document, self]) {
    target.addEventListener("message", ({ data }) => bridge.receive(data));
  }
  return bridge.send;
}

const join = self.document ? joinAsPage : joinAsWorker;
const send = join((message) =>
  message.type === "language" ? adoptLanguage(message.language) : runner.receive(message),
);
const runner = createRunner({ jobs: JOBS, send, defer });
send({ type: "ready" });
