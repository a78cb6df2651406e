import { useState } from "react";

import { LIMITS } from "../../../modules/scheme/index.js";
import { currentLanguage, ENGLISH, t } from "../../../modules/text/index.js";
import {
  embedCode,
  VIEWER_FILE,
  viewerAddress,
  viewerFile,
} from "../../../modules/viewer/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { useNotation } from "../../hooks/useNotation.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import ToggleRow from "../ToggleRow.jsx";
import CopyRow from "./CopyRow.jsx";

/** The embed code and, if it `showsAll`, its option and the page for offline use. */
export default function EmbedRows({ scheme, fragment, showsAll }) {
  const { links, viewer } = useServices();
  const { warn } = useMessages();
  const shareFile = useShareFile();
  const notation = useNotation();
  const [allowsDragging, setAllowsDragging] = useState(false);
  const { code, locale } = currentLanguage();
  const options = { ...notation, allowsDragging, lang: code === ENGLISH.code ? undefined : locale };
  const addressOn = (siteUrl) => viewerAddress(siteUrl, fragment, options);

  if (addressOn(links.siteUrl).length > LIMITS.linkLength) {
    return (
      <Section title={t("share:sections.web")}>
        <Row
          icon="code-slash-outline"
          title={t("share:embed.tooLarge")}
          detail={t("share:embed.limit")}
        />
      </Section>
    );
  }

  const shareViewerPage = () =>
    viewer.loadPage().then(
      (page) => shareFile(viewerFile(page, links.linkTo(""))),
      () => warn(t("share:viewerPage.notLoaded")),
    );

  return (
    <Section title={t("share:sections.web")}>
      {/* The keys take away a copied code that the switch has outdated. */}
      <CopyRow
        key={`embed-${allowsDragging}`}
        id="embed"
        icon="code-slash-outline"
        detail={t(links.siteUrl ? "share:embed.onSite" : "share:embed.besideViewer", {
          file: VIEWER_FILE,
        })}
        getText={() => embedCode(scheme.name, addressOn(links.siteUrl))}
      />
      {showsAll && (
        <ToggleRow
          icon="hand-left-outline"
          title={t("share:embed.allowDragging")}
          detail={allowsDragging && t("share:embed.lockedStay")}
          value={allowsDragging}
          onChange={setAllowsDragging}
        />
      )}
      {showsAll && (
        <CopyRow
          key={`viewerPage-${allowsDragging}`}
          id="viewerPage"
          icon="cloud-offline-outline"
          detail={t("share:viewerPage.detail", { file: VIEWER_FILE })}
          getText={() => embedCode(scheme.name, addressOn(null))}
          onCopy={shareViewerPage}
        />
      )}
    </Section>
  );
}
