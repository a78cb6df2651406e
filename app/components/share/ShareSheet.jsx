import Sheet from "../Sheet.jsx";
import LinkAndFileRows from "./LinkAndFileRows.jsx";

export default function ShareSheet({ scheme, visible, onClose }) {
  return (
    <Sheet title="Share" visible={visible} onClose={onClose}>
      <LinkAndFileRows scheme={scheme} />
    </Sheet>
  );
}
