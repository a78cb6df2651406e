import { useState } from "react";
import { useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import DeadEnd from "../../components/DeadEnd.jsx";
import LaterIf from "../../components/LaterIf.jsx";
import LoadingScreen from "../../components/LoadingScreen.jsx";
import { findExample } from "../../content/examples/index.js";
import { isCostly } from "../../hooks/board/useTrace.js";
import { selectScheme } from "../../store/editorSlice.js";
import { savedSchemes, selectSavedScheme } from "../../store/library/savedSchemes.js";

const selectLatest = (state, id) =>
  selectScheme(state)?.id === id ? selectScheme(state) : selectSavedScheme(state, id);

/**
 * A screen for the scheme that Share hands it. A reload leaves only the id, by which an example, the
 * editor's unsaved work or a saved scheme is found again.
 */
export function withSharedScheme(Content) {
  return function SharedSchemeScreen({ route }) {
    const { id = "", scheme: handed } = route.params ?? {};
    const [scheme, setScheme] = useState(
      () => handed ?? findExample(id.replace(/^example-/, ""))?.scheme,
    );
    const stored = useSelector((state) => !scheme && selectLatest(state, id));
    const isLoading = useSelector(savedSchemes.selectStatus) === "loading";
    if (stored) setScheme(stored);

    if (scheme)
      return (
        <LaterIf isSlow={isCostly(scheme.elements)}>
          <Content scheme={scheme} />
        </LaterIf>
      );
    if (!isLoading)
      return <DeadEnd title={t("present:missing.title")} message={t("present:missing.message")} />;
    return <LoadingScreen name={route.name} />;
  };
}
