import { Fragment } from "react";
import { useSelector } from "react-redux";

import EditorBar from "../components/editor/EditorBar.jsx";
import Workspace from "../components/editor/Workspace.jsx";
import ImportNotice from "../components/library/ImportNotice.jsx";
import LeaveGuard from "../components/library/LeaveGuard.jsx";
import Screen from "../components/Screen.jsx";
import { selectOpenings, selectScheme } from "../store/editorSlice.js";

export default function EditorScreen() {
  const isOpen = useSelector((state) => selectScheme(state) !== null);
  const openings = useSelector(selectOpenings);
  return (
    <Screen>
      <LeaveGuard />
      {isOpen && (
        <Fragment key={openings}>
          <EditorBar />
          <ImportNotice />
          <Workspace />
        </Fragment>
      )}
    </Screen>
  );
}
