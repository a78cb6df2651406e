import { useMemo, useState } from "react";

import { memoized } from "../../../modules/basics/index.js";
import { draftShapes, lensReportShapes, probeShapes } from "../../../modules/drawing/index.js";
import { lensReport, probeAt, readProbe } from "../../../modules/instruments/index.js";
import { useAnnotationDraft } from "./useAnnotationDraft.js";

const PROBE_REACH = 16;

const drawProbe = (reading, frame) => (reading ? probeShapes(reading, frame) : []);
const drawReport = (report, scheme, frame) =>
  report.axis ? lensReportShapes(report, scheme, frame) : [];

/**
 * The instruments of the open scheme, for `<MeasurePanel>`, with the `marks` and `onTap` for the
 * board. Nothing is measured unless it is `active`, but the choices made are kept meanwhile.
 */
export function useMeasure({ scheme, rays, settled, active }) {
  const [tool, setTool] = useState("rulers");
  const [probe, setProbe] = useState(null);
  const [reportNm, setReportNm] = useState();
  const [sweepChoices, setSweepChoices] = useState({});
  const [sweepResult, setSweepResult] = useState(null);
  const draft = useAnnotationDraft(scheme, rays);
  const inUse = active ? tool : null;

  const reading = useMemo(
    () => (inUse === "probe" && probe ? readProbe(rays, probe) : null),
    [inUse, rays, probe],
  );
  const reportOn = useMemo(() => memoized((lenses) => lensReport(lenses, reportNm)), [reportNm]);
  const report = inUse === "lens" ? reportOn(scheme.elements) : null;

  const placed = inUse === "rulers" && draft.kind ? draft.points : null;
  const marks = useMemo(() => {
    if (placed) return (_, frame) => draftShapes(placed, frame);
    if (inUse === "probe" && probe)
      return (lit, frame) => drawProbe(readProbe(lit.rays, probe), frame);
    return inUse === "lens" && ((lit, frame) => drawReport(reportOn(lit.elements), lit, frame));
  }, [placed, inUse, probe, reportOn]);

  // A tap that misses the light selects as usual, so that one can turn a prism while probing it.
  function onTap(point, zoom) {
    if (placed) return draft.addPoint(point, zoom);
    const found = inUse === "probe" && probeAt(rays, point, PROBE_REACH / zoom);
    if (found) setProbe(found);
    return Boolean(found);
  }

  return {
    scheme,
    rays,
    settled,
    marks,
    onTap,
    tool,
    setTool,
    draft,
    probing: { probe, setProbe, reading },
    lens: { report, setWavelength: setReportNm },
    sweep: {
      choices: sweepChoices,
      setChoices: setSweepChoices,
      result: sweepResult,
      setResult: setSweepResult,
    },
  };
}
