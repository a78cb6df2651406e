import { t } from "../../../modules/text/index.js";
import { canShowIn3D, PICTURE_SIZE } from "../../../modules/viewer/index.js";
import { useImageExports } from "../../context/ImageExportsContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { useSchemeFile } from "../../hooks/library/useSchemeFile.js";
import { useNotation } from "../../hooks/share/useNotation.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import { Tile, Tiles } from "./Tiles.jsx";

const FileTile = ({ id, ...tile }) => (
  <Tile title={t(`share:files.${id}.title`)} detail={t(`share:files.${id}.detail`)} {...tile} />
);

function ImageTile({ icon, ...image }) {
  const { isWaiting, add } = useImageExports();
  const busyLabel = isWaiting(image) ? t("share:image.making") : null;
  return <FileTile id={image.id} icon={icon} busyLabel={busyLabel} onPress={() => add(image)} />;
}

export default function FileTiles({ scheme }) {
  const { compute } = useServices();
  const shareFile = useShareFile();
  const fileOf = useSchemeFile();
  const notation = useNotation();

  const svgOn = (palette) => compute.run("exportBoard", { scheme, palette, notation });

  async function drawBench(page) {
    await page.request("show", { scheme, notation });
    return page.request("photograph", { size: PICTURE_SIZE });
  }

  const drawBoard = async (page) =>
    page.request("rasterize", { svg: await svgOn("dark"), size: PICTURE_SIZE });

  const shareDrawing = async () =>
    shareFile({
      name: `${scheme.name}.svg`,
      mimeType: "image/svg+xml",
      text: await svgOn("light"),
    });

  return (
    <Tiles title={t("share:sections.files")}>
      {canShowIn3D(scheme) && (
        <ImageTile
          id="bench"
          icon="cube-outline"
          scheme={scheme}
          name={t("share:image.benchName", { name: scheme.name })}
          draw={drawBench}
        />
      )}
      <ImageTile
        id="board"
        icon="image-outline"
        scheme={scheme}
        name={scheme.name}
        draw={drawBoard}
      />
      <FileTile id="drawing" icon="print-outline" onPress={shareDrawing} />
      <FileTile
        id="json"
        icon="document-text-outline"
        onPress={() => fileOf(scheme).then(shareFile)}
      />
    </Tiles>
  );
}
