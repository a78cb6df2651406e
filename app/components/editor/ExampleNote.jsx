import { memo, useState } from "react";

import { examples } from "../../content/index.js";
import Button from "../Button.jsx";
import Note from "../catalog/Note.jsx";
import Sheet from "../Sheet.jsx";
import useStyles from "./ExampleNote.styles.js";

/** Keeps an example's note, with the things that it says to try, at hand while they are tried. */
export default memo(function ExampleNote({ exampleId }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const example = examples.find(({ id }) => id === exampleId);
  if (!example) return null;
  return (
    <>
      <Button
        compact
        label="Note"
        icon="book-outline"
        style={styles.corner}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={example.title} onClose={() => setOpen(false)}>
        <Note markdown={example.note} />
        <Button label="Back to the board" onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
});
