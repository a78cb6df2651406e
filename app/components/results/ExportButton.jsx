import { resultsToCsv } from "../../../modules/results/index.js";
import { t } from "../../../modules/text/index.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import { useUnits } from "../../hooks/useUnits.js";
import { csvFile } from "../../utils/files.js";
import Button from "../Button.jsx";

export default function ExportButton({ scheme }) {
  const shareFile = useShareFile();
  const units = useUnits();
  const exportCsv = () =>
    shareFile(csvFile(t("results:fileName", { name: scheme.name }), resultsToCsv(scheme, units)));
  return (
    <Button
      label={t("measure:exportCsv")}
      disabled={!scheme.results?.rows.length}
      onPress={exportCsv}
    />
  );
}
