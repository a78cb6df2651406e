import { middleItem, originOf } from "../basics/index.js";
import {
  createFrame,
  fitView,
  fromScreen,
  isOnScreen,
  movedView,
  revealingView,
  stretchOf,
  toScreen,
} from "../drawing/index.js";

/**
 * Keeps the board's size and view. `getProps()` gives the Board's current props, and
 * `onChange({view, width, height}, {isGesture})` hears of each change.
 */
export function createCamera(getProps, onChange) {
  let size = null;
  let view = null;
  let reader = {};
  // The elements that the view was fitted to, until somebody moves it.
  let fitted = null;
  let fitsMarks = false;

  const getFrame = () => createFrame({ ...size, ...reader, view });

  function show(next, isGesture = false) {
    view = next;
    fitted = null;
    onChange({ ...size, view }, { isGesture });
  }

  function fit(withMarks = false) {
    if (!size) return;
    const { scheme, rays, fitTo, landmarks = [] } = getProps();
    const wanted = {
      rays: rays?.draft ?? rays,
      points: fitTo,
      landmarks: withMarks ? landmarks : null,
    };
    show(fitView(scheme, { ...size, ...reader, ...wanted }));
    fitsMarks = withMarks;
    fitted = scheme.elements;
  }

  function move(from, to, factor) {
    if (size) show(movedView(getFrame(), from, to, factor), true);
  }

  function resize({ width, height }, isHeld) {
    // A screen that is covered by another reports no size, and must keep its view.
    if (!width || !height || (width === size?.width && height === size?.height)) return;
    const { scheme, fitTo } = getProps();
    const before = size;
    size = { width, height };
    const isAsFitted = fitted !== null && (Boolean(fitTo) || fitted === scheme.elements);
    if (!before || (isAsFitted && !isHeld)) return fit(fitsMarks);
    // When only the deck below has changed, what is on the board stays under the finger.
    const grown = width === before.width ? height - before.height : 0;
    show({ ...view, cy: view.cy - grown / 2 / view.zoom / view.stretch });
  }

  /** Takes on the scheme's stretch. The bench keeps its length and its level on the screen. */
  function restretch() {
    const { scheme } = getProps();
    const stretch = stretchOf(scheme);
    if (!size || stretch === view.stretch) return;
    const frame = getFrame();
    const seen = scheme.elements.filter((it) => isOnScreen(frame, toScreen(frame, originOf(it))));
    const level = middleItem(seen.map(({ y }) => y).sort((a, b) => a - b)) ?? view.cy;
    show({ ...view, stretch, cy: level + ((view.cy - level) * view.stretch) / stretch });
  }

  function reveal(ids) {
    const { elements, annotations } = getProps().scheme;
    const items = [...elements, ...annotations].filter(({ id }) => ids.includes(id));
    const next = size && revealingView(items, getFrame());
    if (!next) return;
    show(next);
    restretch();
  }

  function zoomBy(factor) {
    const centre = size && [size.width / 2, size.height / 2];
    move(centre, centre, factor);
  }

  const worldPoint = (point) =>
    isOnScreen(getFrame(), point) ? fromScreen(getFrame(), point) : null;

  return {
    fit,
    fitAll: () => fit(true),
    move,
    resize,
    restretch,
    reveal,
    zoomBy,
    getFrame,
    worldPoint,
    getView: () => view ?? getProps().scheme.view,
    setReader: (settings) => void (reader = settings),
  };
}
