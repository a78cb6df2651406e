import { toPng } from "../render/png.js";
import { createStage } from "../render/stage.js";

function post(message) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, "*");
}

/** The page's end of its talk with the app; ../connection.js is the other. */
export function serveApp(holder) {
  let stage;
  holder.hidden = false;

  async function answer({ id, type, details }) {
    try {
      // Turning a drawing into a PNG needs no GPU, so the stage waits until it is wanted.
      if (type === "rasterize") return post({ type: "done", id, result: await toPng(details) });
      stage ??= createStage(holder, () => post({ type: "failed", reason: "stopped" }));
      if (!stage) return post({ type: "failed", reason: "noGpu" });
      return post({ type: "done", id, result: await stage[type](details) });
    } catch (error) {
      post({ type: "failed", reason: "stopped" });
      throw error;
    }
  }

  function receive({ data, source }) {
    if (source && source !== window.parent) return;
    const request = JSON.parse(data);
    post({ type: "received", id: request.id });
    // A browser holds that message back until this task has ended.
    setTimeout(() => answer(request));
  }

  // Android's WebView delivers messages to the document, and everything else to the window.
  document.addEventListener("message", receive);
  window.addEventListener("message", receive);
  post({ type: "ready" });
}
