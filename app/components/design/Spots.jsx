import { useMemo } from "react";

import { t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import { spotsPlot } from "../../utils/design/plots.js";
import { formatSpot } from "../../utils/design/wording.js";
import Figure from "../measure/Figure.jsx";

export default function Spots({ judgement, wavelengthNm, reachMm, size }) {
  const units = useUnits();
  const data = useMemo(
    () => ({ judgement, units, wavelengthNm, reachMm }),
    [judgement, units, wavelengthNm, reachMm],
  );
  const [centre, edge] = [0, -1].map((place) => formatSpot(judgement.spots.at(place).rmsMm));
  return (
    <Figure
      label={t("design:report.spots.figure", { centre, edge })}
      draw={spotsPlot}
      data={data}
      size={size}
    />
  );
}
