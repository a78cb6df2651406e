import { t } from "../../modules/text/index.js";
import Loading from "./Loading.jsx";
import Screen from "./Screen.jsx";
import ScreenBar from "./ScreenBar.jsx";

/** Stands in for the screen of that `name`, which may be a `tab`. */
export default function LoadingScreen({ name, tab, retry }) {
  return (
    <Screen tab={tab}>
      <ScreenBar tab={tab} title={t(`shell:titles.${name}`)} />
      <Loading retry={retry} />
    </Screen>
  );
}
