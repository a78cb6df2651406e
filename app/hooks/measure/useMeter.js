import { useEffect, useMemo } from "react";

import { useServices } from "../../context/ServicesContext.js";
import { createMeter } from "../../utils/measure/createMeter.js";
import { DEVICE } from "../board/useTrace.js";

/** A meter for a Board, which keeps it up to date. See createMeter. */
export function useMeter() {
  const { compute } = useServices();
  const meter = useMemo(() => createMeter(compute, DEVICE), [compute]);
  useEffect(() => meter.stop, [meter]);
  return meter;
}
