import { useEffect, useState } from "react";

import { useServices } from "../../context/ServicesContext.js";
import { MOTION } from "../../theme.js";
import { createPictureTaker } from "../../utils/picture/createPictureTaker.js";
import { pacedSignal } from "../../utils/signals.js";
import { useSignal } from "../useSignal.js";

/** A taker that follows `elements`, or during a drag those of the scheme in the signal `dragged`. */
export function usePictureTaker({ elements, dragged, targetId, subject, isLarge }) {
  const { compute } = useServices();
  const [taker] = useState(() => createPictureTaker(compute, { targetId, subject, isLarge }));
  useEffect(() => taker.stop, [taker]);
  useEffect(() => taker.change({ targetId, subject }), [taker, targetId, subject]);
  useEffect(() => taker.change({ isLarge }), [taker, isLarge]);
  useEffect(() => {
    const show = () => taker.show(dragged?.get()?.elements ?? elements, Boolean(dragged?.get()));
    show();
    // An inset leaves the other thread time for the rays and the readings.
    return (
      dragged && (isLarge ? dragged : pacedSignal(dragged, MOTION.readingEveryMs)).subscribe(show)
    );
  }, [taker, elements, dragged, isLarge]);
  return taker;
}

/** The Picture in one of a taker's signals, or null. It renders when `select(picture)` changes. */
export function usePicture(signal, select) {
  useSignal(signal, select);
  const picture = signal.get();
  if (picture?.error) throw picture.error;
  return picture;
}
