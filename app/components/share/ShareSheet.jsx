import Sheet from "../Sheet.jsx";
import EmbedRows from "./EmbedRows.jsx";
import LinkAndFileRows from "./LinkAndFileRows.jsx";
import PictureRows from "./PictureRows.jsx";

export function ShareRows({ scheme }) {
  return (
    <>
      <LinkAndFileRows scheme={scheme} />
      <PictureRows scheme={scheme} />
      <EmbedRows scheme={scheme} />
    </>
  );
}

export default function ShareSheet({ scheme, visible, onClose }) {
  return (
    <Sheet title="Share" visible={visible} onClose={onClose}>
      <ShareRows scheme={scheme} />
    </Sheet>
  );
}
