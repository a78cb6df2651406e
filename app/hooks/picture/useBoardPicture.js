import { useEffect, useState } from "react";

import { isEye, isObject, isScreen } from "../../../modules/kinds/index.js";
import { usePictureTaker } from "./usePictureTaker.js";

const isAboutImages = (elements) =>
  elements.some(isEye) || (elements.some(isObject) && elements.some(isScreen));

/**
 * The editor's Picture, which comes by itself with an eye, or an Object and a screen.
 * `dragged` is from useDraggedScheme.
 */
export function useBoardPicture(elements, dragged) {
  const [isWanted, setWanted] = useState(null);
  const [isOpen, setOpen] = useState(false);
  const isShown = isOpen || (elements.length > 0 && (isWanted ?? isAboutImages(elements)));
  const taker = usePictureTaker({ ...(isShown && { elements, dragged }), isLarge: isOpen });
  useEffect(() => {
    if (isShown) return;
    taker.startAfresh();
    taker.picture.set(null);
  }, [isShown, taker]);
  return { taker, isShown, isOpen, setOpen, toggle: () => setWanted(!isShown) };
}
