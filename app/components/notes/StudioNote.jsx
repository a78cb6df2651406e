import { useState } from "react";
import { useDispatch } from "react-redux";

import { sameData } from "../../../modules/basics/index.js";
import { t } from "../../../modules/text/index.js";
import { findExample } from "../../content/examples/index.js";
import { experimentsOf } from "../../content/examples/notes.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { itemsReplaced } from "../../store/editorSlice.js";
import NotePanel from "./NotePanel.jsx";

const contentOf = ({ elements, annotations }) => ({ elements, annotations });

/** The note of the example that the open `scheme` began as. Each change that it makes is one undo step. */
export default function StudioNote({ scheme }) {
  const dispatch = useDispatch();
  const { ask } = useMessages();
  const [experimentId, setExperimentId] = useState(null);
  const example = findExample(scheme.sourceExampleId);

  const isOwnWork = () =>
    ![example, ...experimentsOf(example)].some((it) =>
      sameData(contentOf(it.scheme), contentOf(scheme)),
    );

  const mayReplace = () =>
    ask({
      title: t("notes:restore.title"),
      message: t("notes:restore.message"),
      choices: [
        { label: t("notes:restore.confirm"), value: true, kind: "primary" },
        { label: t("common:cancel"), value: null },
      ],
    });

  async function show(next) {
    if (isOwnWork() && !(await mayReplace())) return false;
    dispatch(itemsReplaced(contentOf(next)));
    return true;
  }

  async function start(id) {
    if (id === null || (await show(example.scheme))) setExperimentId(id);
  }

  return <NotePanel {...{ example, scheme, experimentId }} onTry={start} onShow={show} />;
}
