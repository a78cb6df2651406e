/** `sample` is how one lies when it is placed without tapping: points from the middle of the board. */
// prettier-ignore
export const ANNOTATION_KINDS = {
  ruler: {
    label: "Ruler",
    icon: "resize-outline",
    measures: "Length",
    pointNames: ["Start", "End"],
    prompts: ["Tap where the ruler starts", "Tap where it ends"],
    sample: [[-70, 0], [70, 0]],
  },
  protractor: {
    label: "Protractor",
    icon: "compass-outline",
    measures: "Angle",
    pointNames: ["First arm", "Corner", "Second arm"],
    prompts: ["Tap along the first arm", "Tap the corner", "Tap along the second arm"],
    sample: [[50, -30], [-50, -30], [10, 50]],
  },
  label: {
    label: "Label",
    icon: "text-outline",
    pointNames: ["Centre"],
    prompts: ["Tap where the label goes"],
    sample: [[0, 0]],
  },
};
