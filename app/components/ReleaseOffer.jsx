import { useEffect, useState } from "react";

import { t } from "../../modules/text/index.js";
import { useServices } from "../context/ServicesContext.js";
import Banner from "./Banner.jsx";
import useStyles from "./messages.styles.js";

/** Offers a downloaded release. Only the tabs show it, so that it never interrupts work. */
export default function ReleaseOffer() {
  const styles = useStyles();
  const { nextRelease } = useServices();
  const [release, setRelease] = useState(null);
  useEffect(() => void nextRelease.then((found) => found && setRelease(found)), [nextRelease]);
  if (!release) return null;
  return (
    <Banner
      kind="news"
      text={t("common:release.ready")}
      action={{ label: t("common:release.update"), onPress: release.install }}
      onDismiss={() => setRelease(null)}
      style={styles.offer}
    />
  );
}
