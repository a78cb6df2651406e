import Sheet from "../Sheet.jsx";
import PictureAndEmbedRows from "../viewer/PictureAndEmbedRows.jsx";
import LinkAndFileRows from "./LinkAndFileRows.jsx";

export function ShareRows({ scheme }) {
  return (
    <>
      <LinkAndFileRows scheme={scheme} />
      <PictureAndEmbedRows scheme={scheme} />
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
