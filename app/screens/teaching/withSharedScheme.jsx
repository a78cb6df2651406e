import { useState } from "react";
import { useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import DeadEnd from "../../components/DeadEnd.jsx";
import Loading from "../../components/Loading.jsx";
import Screen from "../../components/Screen.jsx";
import ScreenBar from "../../components/ScreenBar.jsx";
import { findExample } from "../../content/examples/index.js";
import { savedSchemes, selectSavedScheme } from "../../store/library/savedSchemes.js";

/**
 * A screen for the scheme that Share hands it. A reload leaves only the id, by which an example or a
 * saved scheme is found again, once the library has been read.
 */
export function withSharedScheme(Content) {
  return function SharedSchemeScreen({ route }) {
    const { id = "", scheme: handed } = route.params ?? {};
    const [scheme, setScheme] = useState(
      () => handed ?? findExample(id.replace(/^example-/, ""))?.scheme,
    );
    const saved = useSelector((state) => !scheme && selectSavedScheme(state, id));
    const isLoading = useSelector(savedSchemes.selectStatus) === "loading";
    if (saved) setScheme(saved);

    if (scheme) return <Content scheme={scheme} />;
    if (!isLoading)
      return <DeadEnd title={t("present:missing.title")} message={t("present:missing.message")} />;
    return (
      <Screen>
        <ScreenBar title={t(`shell:titles.${route.name}`)} />
        <Loading />
      </Screen>
    );
  };
}
