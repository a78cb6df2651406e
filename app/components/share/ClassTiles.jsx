import { t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { Tile, Tiles } from "./Tiles.jsx";

export default function ClassTiles({ fragment, onQrCode }) {
  const { links } = useServices();
  return (
    <Tiles title={t("share:sections.class")}>
      <Tile
        icon="qr-code-outline"
        title={t("share:qrCode.title")}
        detail={t("share:qrCode.detail")}
        onPress={() => onQrCode(links.linkTo(fragment))}
      />
    </Tiles>
  );
}
