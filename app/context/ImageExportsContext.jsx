import { createContext, useContext, useMemo, useRef, useState } from "react";

/**
 * An image that has been asked for.
 * @typedef {object} ImageExport
 * @property {object} scheme
 * @property {string} id which of the scheme's images it is
 * @property {string} name of its file
 * @property {(page: {request: Function}) => Promise<string>} draw gives its PNG as a data URL
 */

const ImageExportsContext = createContext(null);

/** Images wait their turn here, above every screen, so that closing a sheet loses none. */
export function ImageExportsProvider({ children }) {
  const [queue, setQueue] = useState([]);
  const lastKey = useRef(0);
  const value = useMemo(() => {
    const isWaiting = ({ scheme, id }) => queue.some((it) => it.scheme === scheme && it.id === id);
    function add(image) {
      const key = ++lastKey.current;
      if (!isWaiting(image)) setQueue((all) => [...all, { ...image, key }]);
    }
    return { first: queue[0], isWaiting, add, removeFirst: () => setQueue((all) => all.slice(1)) };
  }, [queue]);
  return <ImageExportsContext value={value}>{children}</ImageExportsContext>;
}

/** The queue of ImageExports: `add(image)`, `isWaiting(image)`, `first` and `removeFirst()`. */
export const useImageExports = () => useContext(ImageExportsContext);
