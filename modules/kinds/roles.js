/** What an element does to light. Sheets that lie on one another act in this order, and faces last. */
export const ROLE = Object.freeze({
  APERTURE: 0,
  FILTER: 1,
  DIFFRACTOR: 2,
  IDEAL_LENS: 3,
  MIRROR: 4,
  DETECTOR: 5,
  SCREEN: 6,
  WALL: 7,
  BODY: 8,
  SOURCE: 9,
});
