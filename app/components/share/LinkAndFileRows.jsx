import { useMemo } from "react";

import { encodeFragment, LIMITS } from "../../../modules/scheme/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useSchemeFile } from "../../hooks/library/useSchemeFile.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import Icon from "../Icon.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import CopyRow from "./CopyRow.jsx";

const MESSENGER_LIMIT = 2000;

function describeLink(link, siteUrl) {
  if (link.length > MESSENGER_LIMIT) return "A long link, which some messengers cut short";
  return siteUrl ? "Opens a copy in any browser" : "Opens a copy in the Sundog app";
}

export default function LinkAndFileRows({ scheme }) {
  const { links } = useServices();
  const shareFile = useShareFile();
  const fileOf = useSchemeFile();
  const link = useMemo(() => links.linkTo(encodeFragment(scheme)), [links, scheme]);
  const sendsFile = {
    onPress: () => fileOf(scheme).then(shareFile),
    trailing: <Icon name="download-outline" tone="faint" small />,
  };

  return (
    <Section title="To open and change">
      {link.length <= LIMITS.linkLength ? (
        <CopyRow
          icon="link-outline"
          title="Copy link"
          detail={describeLink(link, links.siteUrl)}
          noun="Link"
          getText={() => link}
        />
      ) : (
        <Row
          icon="unlink-outline"
          title="Too large for a link"
          detail={`Links hold up to ${LIMITS.linkLength / 1024} KB. Send the file instead.`}
          {...sendsFile}
        />
      )}
      <Row
        icon="document-text-outline"
        title="JSON file"
        detail="To keep, or to import elsewhere"
        {...sendsFile}
      />
      <CopyRow
        icon="code-outline"
        title="Copy JSON"
        noun="JSON"
        getText={async () => (await fileOf(scheme)).text}
      />
    </Section>
  );
}
