import { t } from "../../../modules/text/index.js";
import { useBackup } from "../../hooks/library/useBackup.js";
import { useMayBeErased } from "../../hooks/library/useMayBeErased.js";
import { useSetting } from "../../hooks/useSetting.js";
import Banner from "../Banner.jsx";
import useStyles from "./library.styles.js";

const SCHEMES_AT_RISK = 3;
const QUIET_MS = 7 * 24 * 60 * 60 * 1000;

function Offer({ onDismiss }) {
  const styles = useStyles();
  const { backUp } = useBackup();
  if (!useMayBeErased()) return null;
  return (
    <Banner
      kind="news"
      icon="archive-outline"
      text={t("library:backup.offer")}
      action={{ label: t("library:backup.offerAction"), onPress: backUp }}
      onDismiss={onDismiss}
      style={styles.aboveList}
    />
  );
}

/** Where a browser may erase them, offers a backup of a few new `entries`, once a week at most. */
export default function BackupOffer({ entries, today }) {
  const [decidedAt, setDecidedAt] = useSetting("backupDecidedAt");
  const hasNewWork = Date.parse(entries[SCHEMES_AT_RISK - 1]?.updatedAt) > decidedAt;
  if (!hasNewWork || today - decidedAt < QUIET_MS) return null;
  return <Offer onDismiss={() => setDecidedAt(Date.now())} />;
}
