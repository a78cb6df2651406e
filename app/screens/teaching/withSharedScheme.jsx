import { useState } from "react";
import { useStore } from "react-redux";

import { t } from "../../../modules/text/index.js";
import DeadEnd from "../../components/DeadEnd.jsx";
import { findExample } from "../../content/examples/index.js";
import { selectSavedScheme } from "../../store/library/savedSchemes.js";

/**
 * A screen for the scheme that Share hands it. A reload leaves only the id, by which an example or a
 * saved scheme is found again.
 */
export function withSharedScheme(Content) {
  return function SharedSchemeScreen({ route: { params: { id = "", scheme: handed } = {} } }) {
    const store = useStore();
    const [scheme] = useState(
      () =>
        handed ??
        findExample(id.replace(/^example-/, ""))?.scheme ??
        selectSavedScheme(store.getState(), id),
    );
    if (scheme) return <Content scheme={scheme} />;
    return <DeadEnd title={t("present:missing.title")} message={t("present:missing.message")} />;
  };
}
