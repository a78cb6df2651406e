import { lensRouteOf } from "../../../modules/instruments/index.js";
import { t } from "../../../modules/text/index.js";
import { canShowIn3D, PICTURE_SIZE } from "../../../modules/viewer/index.js";
import { useImageExports } from "../../context/ImageExportsContext.jsx";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { useSchemeFile } from "../../hooks/library/useSchemeFile.js";
import { useNotation } from "../../hooks/useNotation.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import { loadImporters } from "../../utils/library/readImport.js";
import { reasonFor } from "../../utils/reasonFor.js";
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
  const { warn } = useMessages();
  const shareFile = useShareFile();
  const fileOf = useSchemeFile();
  const notation = useNotation();

  async function drawBench(page) {
    await page.request("show", { scheme, notation });
    return page.request("photograph", { size: PICTURE_SIZE });
  }

  async function drawBoard(page) {
    const svg = await compute.run("exportBoard", { scheme, notation });
    return page.request("rasterize", { svg, size: PICTURE_SIZE });
  }

  const shareLens = () =>
    loadImporters()
      .then(({ exportZemax }) => exportZemax(scheme))
      .then(
        (text) =>
          shareFile({ name: `${scheme.name}.zmx`, mimeType: "application/octet-stream", text }),
        (error) => warn(reasonFor(error)),
      );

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
      <FileTile
        id="json"
        icon="document-text-outline"
        onPress={() => fileOf(scheme).then(shareFile)}
      />
      {lensRouteOf(scheme.elements) && (
        <FileTile id="zemax" icon="aperture-outline" onPress={shareLens} />
      )}
    </Tiles>
  );
}
