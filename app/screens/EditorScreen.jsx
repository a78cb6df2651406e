import { Fragment } from "react";
import { useSelector } from "react-redux";

import EditorBar from "../components/editor/EditorBar.jsx";
import Workspace from "../components/editor/Workspace.jsx";
import DraftGuard from "../components/library/DraftGuard.jsx";
import Screen from "../components/Screen.jsx";
import { selectOpenings, selectScheme } from "../store/editorSlice.js";

export default function EditorScreen() {
  const isOpen = useSelector((state) => selectScheme(state) !== null);
  const openings = useSelector(selectOpenings);
  return (
    <Screen>
      <DraftGuard />
      {isOpen && (
        <Fragment key={openings}>
          <EditorBar />
          <Workspace />
        </Fragment>
      )}
    </Screen>
  );
}
