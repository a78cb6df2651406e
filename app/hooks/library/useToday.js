import { useEffect, useMemo, useState } from "react";

import { useServices } from "../../context/ServicesContext.js";
import { midnight } from "../../utils/library/listing.js";

// One long timer would stop while the device sleeps, and so pass midnight.
const LOOK_EVERY_MS = 60_000;

const startOfToday = () => midnight(new Date()).getTime();

/** The start of the local day, kept up to date. */
export function useToday() {
  const { lifecycle } = useServices();
  const [time, setTime] = useState(startOfToday);

  useEffect(() => {
    const look = () => setTime(startOfToday());
    const timer = setInterval(look, LOOK_EVERY_MS);
    const stopListening = lifecycle.onVisibilityChange(look);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [lifecycle]);

  return useMemo(() => new Date(time), [time]);
}
