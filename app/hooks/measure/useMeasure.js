import { useCallback, useMemo, useState } from "react";

import { draftShapes, lensReportShapes, probeShapes } from "../../../modules/drawing/index.js";
import { landmarksOfReport, probeAt, readProbe } from "../../../modules/instruments/index.js";
import { useAnnotationDraft } from "./useAnnotationDraft.js";
import { useLensReport } from "./useLensReport.js";
import { useMeter } from "./useMeter.js";
import { useSweep } from "./useSweep.js";

const PROBE_REACH = 16;

const drawProbe = (reading, frame) => (reading ? probeShapes(reading, frame) : []);
const drawReport = (report, scheme, frame) =>
  report?.axis ? lensReportShapes(report, scheme, frame) : [];

/** The lens report's marks stay on the board for Rulers, which can then measure from H and F. */
const withTool = (tool) => (before) => ({
  tool,
  marksLens: tool === "lens" || (tool === "rulers" && before.marksLens),
});

/**
 * The instruments of the open scheme, for `<MeasurePanel>`, with the props that they give the
 * `board`. Nothing is measured unless it is `active`, but the choices made are kept meanwhile.
 */
export function useMeasure({ scheme, rays, active }) {
  const [{ tool, marksLens }, setChoice] = useState({ tool: "rulers", marksLens: false });
  const setTool = useCallback((next) => setChoice(withTool(next)), []);
  const meter = useMeter();
  const inUse = active ? tool : null;

  const showsReport = active && marksLens;
  const { marksOn, ...lens } = useLensReport(scheme.elements, showsReport);
  const landmarks = lens.report ? landmarksOfReport(lens.report) : [];

  const draft = useAnnotationDraft({ scheme, rays, landmarks });
  const placed = inUse === "rulers" && draft.kind ? draft.points : null;

  const [probe, setProbe] = useState(null);
  const shownProbe = inUse === "probe" ? probe : null;
  const reading = useMemo(() => shownProbe && readProbe(rays, shownProbe), [rays, shownProbe]);

  const marks = useMemo(() => {
    if (shownProbe) return (lit, frame) => drawProbe(readProbe(lit.rays, shownProbe), frame);
    if (!showsReport && !placed) return null;
    return (lit, frame) => [
      ...(showsReport ? drawReport(marksOn(lit.elements), lit, frame) : []),
      ...draftShapes(placed ?? [], frame),
    ];
  }, [placed, shownProbe, showsReport, marksOn]);

  // A tap that misses the light selects as usual, so that one can turn a prism while probing it.
  function onTap(point, zoom, stretch) {
    if (placed) return draft.addPoint(point, { zoom, stretch });
    const found = inUse === "probe" && probeAt(rays, point, PROBE_REACH / zoom, stretch);
    if (found) setProbe(found);
    return Boolean(found);
  }

  return {
    board: { meter, marks, landmarks, onTap },
    scheme,
    rays,
    meter,
    tool,
    setTool,
    draft,
    probing: { probe, setProbe, reading },
    lens,
    sweep: useSweep(),
  };
}
