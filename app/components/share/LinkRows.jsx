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

/** Copies a link, or if it is too large for one, leads to `onTooLarge`. */
export function LinkRow({ link, detail, onTooLarge, ...row }) {
  if (link.length > LIMITS.linkLength) {
    return (
      <Row
        icon="unlink-outline"
        title={t("share:link.tooLarge")}
        detail={t("share:link.limit", { kilobytes: LIMITS.linkLength / 1024 })}
        trailing={<Icon name="download-outline" tone="faint" small />}
        onPress={onTooLarge}
        {...row}
      />
    );
  }
  return (
    <CopyRow
      id="link"
      icon="link-outline"
      detail={link.length > MESSENGER_LIMIT ? t("share:link.isLong") : detail}
      getText={() => link}
      {...row}
    />
  );
}

export default function LinkRows({ scheme, fragment }) {
  const { links } = useServices();
  const shareFile = useShareFile();
  const fileOf = useSchemeFile();
  return (
    <Section title={t("share:sections.copy")}>
      <LinkRow
        link={links.linkTo(fragment)}
        detail={t(links.siteUrl ? "share:link.opensInBrowser" : "share:link.opensInApp")}
        onTooLarge={() => fileOf(scheme).then(shareFile)}
      />
    </Section>
  );
}
