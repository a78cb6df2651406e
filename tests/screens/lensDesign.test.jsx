import { fireEvent, screen } from "@testing-library/react-native";

import { pathsIn } from "./support/drawing.js";
import { build, press } from "./support/editor.js";

const PATIENCE = { timeout: 20_000 };

const pressText = async (text) => fireEvent.press(await screen.findByText(text, {}, PATIENCE));
const firstRadius = () => screen.getByLabelText(/^Radius of surface 1:/);

test("a singlet gets a screen and a new radius, and Improve is stopped as one undo step", async () => {
  await build(["Source", "Beam"], ["Lens", "Biconvex"]);
  fireEvent.press(screen.getByLabelText("Measure"));
  fireEvent.press(screen.getByRole("tab", { name: "Lens" }));
  await pressText("Lens design");
  await screen.findByText("No image to judge", {}, PATIENCE);
  press("Add a screen at best focus");
  const spots = await screen.findByLabelText(/^Spot diagrams/, {}, PATIENCE);
  fireEvent(spots, "layout", { nativeEvent: { layout: { width: 350, height: 180 } } });
  expect(pathsIn(spots)).not.toHaveLength(0);

  await pressText("Prescription");
  fireEvent.press(firstRadius());
  // The number is left half typed, and counts when the tab changes.
  fireEvent.changeText(screen.getByLabelText("Radius of surface 1"), "15 cm");
  await pressText("Improve");
  await screen.findByLabelText(/^RMS spot: (\d{3} µm|[\d.]+ mm)/, {}, PATIENCE);
  press("Improve the lens");
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
  await screen.findByLabelText(/^RMS spot: \d\d(\.\d)? µm/, {}, PATIENCE);
  press("Stop");
  expect(screen.getByText(/^The RMS spot went from/)).toBeOnTheScreen();

  await pressText("Prescription");
  const distance = () =>
    screen.getByLabelText(/^Thickness after surface 2:/).props.accessibilityLabel;
  const improved = distance();
  press("Undo");
  expect(distance()).not.toBe(improved);
  expect(firstRadius()).toHaveTextContent("150");
  press("Undo");
  expect(firstRadius()).not.toHaveTextContent("150");
});
