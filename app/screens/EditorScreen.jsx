import { Fragment } from "react";
import { useSelector } from "react-redux";

import EditorBar from "../components/editor/EditorBar.jsx";
import Workspace from "../components/editor/Workspace.jsx";
import LaterIf from "../components/LaterIf.jsx";
import ImportNotice from "../components/library/ImportNotice.jsx";
import LeaveGuard from "../components/library/LeaveGuard.jsx";
import Screen from "../components/Screen.jsx";
import { useIsCostly } from "../hooks/editor/useIsCostly.js";
import { selectOpenings, selectScheme } from "../store/editorSlice.js";

export default function EditorScreen() {
  const isOpen = useSelector((state) => selectScheme(state) !== null);
  const isCrowded = useIsCostly();
  const openings = useSelector(selectOpenings);
  return (
    <Screen>
      <LeaveGuard />
      {isOpen && (
        <Fragment key={openings}>
          <EditorBar />
          <ImportNotice />
          <LaterIf isSlow={isCrowded}>
            <Workspace />
          </LaterIf>
        </Fragment>
      )}
    </Screen>
  );
}
