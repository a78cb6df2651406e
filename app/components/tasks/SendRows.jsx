import { useMemo, useState } from "react";

import { LIMITS, packDocument, serializeDocument } from "../../../modules/scheme/index.js";
import { t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import { jsonFile } from "../../utils/files.js";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import { LinkRow } from "../share/LinkRows.jsx";
import QrCode from "../share/QrCode.jsx";
import Sheet from "../Sheet.jsx";

/** A task or an answer as a link, a QR code and a file. `topic` is where its words are in the catalogue. */
export default function SendRows({ document, name, topic, title, disabled }) {
  const { links } = useServices();
  const shareFile = useShareFile();
  const [showsCode, setShowsCode] = useState(false);
  const link = useMemo(() => links.linkTo(packDocument(document)), [links, document]);
  const sendFile = () => shareFile(jsonFile(name, serializeDocument(document)));
  return (
    <>
      <Section title={title}>
        {/* The key takes away a copied link that a change has outdated. */}
        <LinkRow
          key={link}
          {...{ link, disabled }}
          detail={t(`tasks:${topic}.linkDetail`)}
          onTooLarge={sendFile}
        />
        {link.length <= LIMITS.linkLength && (
          <Row
            icon="qr-code-outline"
            title={t("share:qrCode.title")}
            detail={t("share:qrCode.detail")}
            disabled={disabled}
            onPress={() => setShowsCode(true)}
          />
        )}
        <Row
          icon="document-text-outline"
          title={t("tasks:sending.file")}
          detail={t("tasks:sending.fileDetail")}
          disabled={disabled}
          onPress={sendFile}
        />
      </Section>
      <Sheet fills title={name} visible={showsCode} onClose={() => setShowsCode(false)}>
        <QrCode link={link} caption={t(`tasks:${topic}.caption`)} />
      </Sheet>
    </>
  );
}
