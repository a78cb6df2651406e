import { useMemo } from "react";

import { encodeFragment, LIMITS } from "../../../modules/scheme/index.js";
import {
  embedCode,
  VIEWER_FILE,
  viewerAddress,
  viewerFile,
} from "../../../modules/viewer/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import Icon from "../Icon.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import CopyRow from "./CopyRow.jsx";

export default function EmbedRows({ scheme }) {
  const { links, viewer } = useServices();
  const shareFile = useShareFile();
  const address = useMemo(
    () => viewerAddress(links.siteUrl, encodeFragment(scheme)),
    [links, scheme],
  );
  const fits = address.length <= LIMITS.linkLength;

  return (
    <Section title="For a web page">
      {fits ? (
        <CopyRow
          icon="code-slash-outline"
          title="Copy embed code"
          detail={
            links.siteUrl
              ? "A live view in 2D and 3D"
              : `A live view, once ${VIEWER_FILE} is beside it`
          }
          noun="Embed code"
          getText={() => embedCode(scheme.name, address)}
        />
      ) : (
        <Row
          icon="code-slash-outline"
          title="Too large to embed"
          detail="An embed holds as much as a link. Use an image, or remove some elements."
        />
      )}
      {fits && !links.siteUrl && (
        <Row
          icon="globe-outline"
          title="Viewer page"
          detail={`Put ${VIEWER_FILE} in the same folder as your page`}
          trailing={<Icon name="download-outline" tone="faint" small />}
          onPress={async () => shareFile(viewerFile(await viewer.loadPage(), links.linkTo("")))}
        />
      )}
    </Section>
  );
}
