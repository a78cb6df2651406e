import { useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { profilePlot, spectrumPlot } from "../../../modules/drawing/index.js";
import { profileOf } from "../../../modules/instruments/index.js";
import { elementName } from "../../../modules/scheme/index.js";
import { formatLength, formatShare } from "../../../modules/text/index.js";
import { useTarget } from "../../hooks/measure/useTarget.js";
import { useUnits } from "../../hooks/useUnits.js";
import { selected } from "../../store/editorSlice.js";
import Chip from "../Chip.jsx";
import Segmented from "../Segmented.jsx";
import Text from "../Text.jsx";
import BestFocusButton from "./BestFocusButton.jsx";
import Figure from "./Figure.jsx";
import Guidance from "./Guidance.jsx";
import Metrics from "./Metrics.jsx";
import Polarization from "./Polarization.jsx";
import ToolBody from "./ToolBody.jsx";
import useStyles from "./measure.styles.js";

const EXTENTS = { lit: "Close-up", whole: "Whole length" };

function Profile({ rays, targetId, settled }) {
  const units = useUnits();
  const [extent, setExtent] = useState("lit");
  const shownRays = useDeferredValue(rays);
  const profile = useMemo(() => {
    const target = shownRays.elements.find(({ id }) => id === targetId);
    return target && profileOf(shownRays, target, { closeUp: extent === "lit" });
  }, [shownRays, targetId, extent]);
  if (!profile)
    return (
      <Text tone="muted">No light lands on it: the beam misses it, or is stopped on the way.</Text>
    );

  const lines = profile.spectrum.map(
    ({ wavelengthNm, share }) => `${wavelengthNm} nm ${formatShare(share)}`,
  );
  return (
    <>
      <Metrics
        announced
        rough={!settled}
        readings={{
          intensity: formatShare(profile.share),
          centroid: formatLength(profile.centroidMm, units),
          spot: formatLength(profile.spotMm, units),
        }}
      />
      <Figure
        label={`Profile, lit from ${profile.spanMm.map((mm) => formatLength(mm, units)).join(" to ")}`}
        draw={profilePlot}
        data={profile}
      />
      <Segmented label="Profile shows" choices={EXTENTS} value={extent} onChange={setExtent} />
      <Figure
        size="low"
        label={`Spectrum: ${lines.join(", ")}`}
        draw={spectrumPlot}
        data={profile}
      />
      <Polarization stokes={profile.stokes} />
    </>
  );
}

export default function ProfileTool({ scheme, rays, settled }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { targets, target } = useTarget(scheme.elements);
  if (!target) {
    return (
      <Guidance
        title="No screen or detector"
        message="Put one in the light to see its profile, spot size, spectrum and polarization."
      />
    );
  }
  return (
    <ToolBody>
      {targets.length > 1 && (
        <View role="radiogroup" aria-label="Screen or detector" style={styles.wrap}>
          {targets.map((other) => (
            <Chip
              key={other.id}
              label={elementName(other, scheme.elements)}
              selected={other === target}
              onPress={() => dispatch(selected([other.id]))}
            />
          ))}
        </View>
      )}
      <Profile rays={rays} targetId={target.id} settled={settled} />
      <BestFocusButton scheme={scheme} target={target} />
    </ToolBody>
  );
}
