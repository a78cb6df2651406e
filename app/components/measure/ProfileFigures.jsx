import { formatIntensity } from "../../../modules/instruments/index.js";
import { elementName } from "../../../modules/kinds/index.js";
import { formatAmount, formatInUnit, t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import Metrics from "./Metrics.jsx";
import Remark from "./Remark.jsx";

const MOST_SOURCES_LISTED = 8;
/** More fringes than this across a plot are evened out. */
const MOST_FRINGES_SHOWN = 120;
const STRAY_BELOW = 0.02;

const litBy = (hit) =>
  hit.sources.filter(
    ({ intensity }) => intensity > (STRAY_BELOW * hit.intensity) / hit.sources.length,
  );

/** Two sources make two spots, so the size of both together would mean nothing. */
export function MainFigures({ profile: { hit, fringes }, rough }) {
  const units = useUnits();
  const only = litBy(hit).length === 1 && litBy(hit)[0];
  return (
    <Metrics
      announced
      rough={rough}
      readings={{
        intensity: formatIntensity(hit),
        centroid: only && formatInUnit(only.centroidMm, "mm", units),
        spot: only && !fringes && formatInUnit(only.spotMm, "mm", units),
        fringeSpacing: fringes && formatInUnit(fringes.spacingMm, "fineMm", units),
      }}
    />
  );
}

function SourceFigures({ source, name, rough }) {
  const units = useUnits();
  return (
    <Metrics
      halves
      rough={rough}
      labels={{
        centroid: t("measure:profile.centroidOf", { name }),
        spot: t("measure:profile.spotOf", { name }),
      }}
      readings={{
        centroid: formatInUnit(source.centroidMm, "mm", units),
        spot: formatInUnit(source.spotMm, "mm", units),
      }}
    />
  );
}

export function OtherFigures({ profile: { hit, pattern, fringes }, elements, rough }) {
  const sources = litBy(hit).length > 1 ? litBy(hit).slice(0, MOST_SOURCES_LISTED) : [];
  const areTooFine = pattern.toMm - pattern.fromMm > MOST_FRINGES_SHOWN * fringes?.spacingMm;
  return (
    <>
      {areTooFine && <Remark>{t("measure:profile.tooFine")}</Remark>}
      {fringes && (
        <Remark>
          {t("measure:profile.fringes", { wavelength: formatAmount(fringes.wavelengthNm, "nm") })}
        </Remark>
      )}
      {pattern.isCut && <Remark>{t("measure:cut")}</Remark>}
      {elements.map((element) => {
        const source = sources.find(({ sourceId }) => sourceId === element.id);
        return (
          source && (
            <SourceFigures
              key={element.id}
              source={source}
              name={elementName(element, elements)}
              rough={rough}
            />
          )
        );
      })}
    </>
  );
}
