import { LIMITS } from "../../../modules/scheme/index.js";
import { t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useSchemeFile } from "../../hooks/library/useSchemeFile.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import Icon from "../Icon.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import CopyRow from "./CopyRow.jsx";

const MESSENGER_LIMIT = 2000;

function describeLink(link, siteUrl) {
  if (link.length > MESSENGER_LIMIT) return t("share:link.isLong");
  return t(siteUrl ? "share:link.opensInBrowser" : "share:link.opensInApp");
}

export default function LinkRows({ scheme, fragment }) {
  const { links } = useServices();
  const shareFile = useShareFile();
  const fileOf = useSchemeFile();
  const link = links.linkTo(fragment);

  return (
    <Section title={t("share:sections.copy")}>
      {link.length <= LIMITS.linkLength ? (
        <CopyRow
          id="link"
          icon="link-outline"
          detail={describeLink(link, links.siteUrl)}
          getText={() => link}
        />
      ) : (
        <Row
          icon="unlink-outline"
          title={t("share:link.tooLarge")}
          detail={t("share:link.limit", { kilobytes: LIMITS.linkLength / 1024 })}
          trailing={<Icon name="download-outline" tone="faint" small />}
          onPress={() => fileOf(scheme).then(shareFile)}
        />
      )}
      <CopyRow id="json" icon="code-outline" getText={async () => (await fileOf(scheme)).text} />
    </Section>
  );
}
