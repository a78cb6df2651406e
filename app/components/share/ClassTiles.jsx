import { useNavigation } from "@react-navigation/native";

import { t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { Tile, Tiles } from "./Tiles.jsx";

function ScreenTile({ name, icon, scheme }) {
  const navigation = useNavigation();
  return (
    <Tile
      icon={icon}
      title={t(`shell:titles.${name}`)}
      detail={t(`share:${name}.detail`)}
      onPress={() => navigation.navigate(name, { id: scheme.id, scheme })}
    />
  );
}

export default function ClassTiles({ scheme, fragment, onQrCode }) {
  const { links } = useServices();
  return (
    <Tiles title={t("share:sections.class")}>
      <ScreenTile name="present" icon="easel-outline" scheme={scheme} />
      <ScreenTile name="worksheet" icon="print-outline" scheme={scheme} />
      <ScreenTile name="newTask" icon="school-outline" scheme={scheme} />
      <Tile
        icon="qr-code-outline"
        title={t("share:qrCode.title")}
        detail={t("share:qrCode.detail")}
        onPress={() => onQrCode(links.linkTo(fragment))}
      />
    </Tiles>
  );
}
