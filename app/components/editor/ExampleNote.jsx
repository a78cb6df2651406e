import { useState } from "react";
import { useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { examples } from "../../content/examples/index.js";
import { selectScheme } from "../../store/editorSlice.js";
import Button from "../Button.jsx";
import Note from "../catalog/Note.jsx";
import Sheet from "../Sheet.jsx";
import DockTool from "./DockTool.jsx";

/** Keeps an example's note, with the things that it says to try, at hand while they are tried. */
export default function ExampleNote() {
  const [isOpen, setOpen] = useState(false);
  const exampleId = useSelector((state) => selectScheme(state)?.sourceExampleId);
  const example = examples.find(({ id }) => id === exampleId);
  if (!example) return null;
  return (
    <>
      <DockTool caption={t("editor:dock.note")} icon="book" onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={example.title} onClose={() => setOpen(false)}>
        <Note markdown={example.note} />
        <Button label={t("editor:backToBoard")} onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
