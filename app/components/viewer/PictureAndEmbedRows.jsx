import EmbedRows from "./EmbedRows.jsx";
import PictureRows from "./PictureRows.jsx";

export default function PictureAndEmbedRows({ scheme }) {
  return (
    <>
      <PictureRows scheme={scheme} />
      <EmbedRows scheme={scheme} />
    </>
  );
}
