import { useImperativeHandle, useRef } from "react";

/** The viewer as on a device without a GPU: it still makes PNGs of the board, but shows no 3D. */
export function withoutGpu({ Host, ...viewer }) {
  function HostWithoutGpu({ ref, ...props }) {
    const host = useRef(null);
    useImperativeHandle(ref, () => ({
      postMessage(text) {
        if (JSON.parse(text).type === "rasterize") host.current.postMessage(text);
        else props.onMessage(JSON.stringify({ type: "failed", reason: "noGpu" }));
      },
    }));
    return <Host ref={host} {...props} />;
  }
  return { ...viewer, Host: HostWithoutGpu };
}
