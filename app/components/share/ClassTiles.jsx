import { useNavigation } from "@react-navigation/native";

import { t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { Tile, Tiles } from "./Tiles.jsx";

const ICONS = { present: "easel-outline", worksheet: "print-outline", newTask: "school-outline" };

export function ScreenTile({ name, screen = name, params }) {
  const navigation = useNavigation();
  return (
    <Tile
      icon={ICONS[name]}
      title={t(`shell:titles.${name}`)}
      detail={t(`share:${name}.detail`)}
      onPress={() => navigation.navigate(screen, params)}
    />
  );
}

export const QrCodeTile = ({ onPress }) => (
  <Tile
    icon="qr-code-outline"
    title={t("share:qrCode.title")}
    detail={t("share:qrCode.detail")}
    onPress={onPress}
  />
);

export default function ClassTiles({ scheme, fragment, onQrCode }) {
  const { links } = useServices();
  return (
    <Tiles title={t("share:sections.class")}>
      {Object.keys(ICONS).map((name) => (
        <ScreenTile key={name} name={name} params={{ id: scheme.id, scheme }} />
      ))}
      <QrCodeTile onPress={() => onQrCode(links.linkTo(fragment))} />
    </Tiles>
  );
}
