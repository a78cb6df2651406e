import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from "react";

import { createConnection, hostedPage } from "../../../modules/viewer/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useLatest } from "../../hooks/useLatest.js";

/**
 * The viewer page in the platform's host. The ref's `request(type, details)` may be called at
 * once. After `onFailure(error)` every request is refused, and only a new page will do.
 */
export default function ViewerPage({ ref, label, unseen, onFailure }) {
  const { Host, loadPage, deadlines } = useServices().viewer;
  const [connection] = useState(() => createConnection(deadlines));
  const [html, setHtml] = useState(null);
  const host = useRef(null);
  const getOnFailure = useLatest(onFailure);

  useImperativeHandle(ref, () => ({ request: connection.request }), [connection]);

  useLayoutEffect(
    () =>
      connection.open({
        post: (text) => host.current.postMessage(text),
        onFailure: (error) => getOnFailure()?.(error),
      }),
    [connection, getOnFailure],
  );

  useEffect(() => {
    loadPage().then(
      (page) => setHtml(hostedPage(page)),
      () => connection.fail("notLoaded"),
    );
  }, [connection, loadPage]);

  useLayoutEffect(() => {
    if (html) connection.expectPage();
  }, [connection, html]);

  if (!html) return null;
  return (
    <Host
      ref={host}
      html={html}
      label={label}
      unseen={unseen}
      onMessage={connection.receive}
      onGone={() => connection.fail("stopped")}
    />
  );
}
