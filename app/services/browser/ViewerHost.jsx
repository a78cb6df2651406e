import { useImperativeHandle, useLayoutEffect, useRef } from "react";

import { listen } from "./listen.js";

const FILL = { position: "absolute", width: "100%", height: "100%", border: 0 };

/** Runs the viewer page in a sandbox, which shuts it out of the app's storage. */
export default function ViewerHost({ ref, html, label, unseen, onMessage }) {
  const frame = useRef(null);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => frame.current.contentWindow.postMessage(text, "*"),
  }));

  useLayoutEffect(
    () =>
      listen("message", ({ source, data }) => {
        if (source === frame.current.contentWindow) onMessage(data);
      }),
    [onMessage],
  );

  return (
    <iframe
      ref={frame}
      title={label}
      inert={unseen}
      sandbox="allow-scripts"
      srcDoc={html}
      style={FILL}
    />
  );
}
