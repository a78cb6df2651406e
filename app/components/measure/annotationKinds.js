/** `sample` is how one lies when it is placed without tapping: points from the middle of the board. */
// prettier-ignore
export const ANNOTATION_KINDS = {
  ruler: {
    icon: "resize-outline",
    figure: "length",
    pointIds: ["start", "end"],
    sample: [[-70, 0], [70, 0]],
  },
  protractor: {
    icon: "compass-outline",
    figure: "angle",
    pointIds: ["firstArm", "corner", "secondArm"],
    sample: [[50, -30], [-50, -30], [10, 50]],
  },
  label: { icon: "text-outline", pointIds: ["centre"], sample: [[0, 0]] },
  // These have no sample, and come only with an imported scene.
  line: { icon: "remove-outline", pointIds: ["start", "end"] },
  arrow: { icon: "arrow-forward-outline", pointIds: ["start", "end"] },
};
