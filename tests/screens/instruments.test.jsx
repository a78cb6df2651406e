import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, Linking } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createScheme, encodeFragment } from "../../modules/scheme/index.js";
import { ideal, objectAt } from "../instruments/support/bench.js";
import { lensBench } from "../instruments/support/practicals.js";
import {
  beyond,
  detector,
  filter,
  laser,
  linear,
  medium,
  screen as wall,
  slit,
} from "../support/optics.js";
import { layOutBoard, tapBoard } from "./support/board.js";
import { pathsIn } from "./support/drawing.js";
import { renderApp } from "./support/renderApp.jsx";

const PATIENCE = { timeout: 20_000 };

const press = (name) =>
  fireEvent.press(screen.queryAllByLabelText(name)[0] ?? screen.getByText(name));
const openTool = (name) => fireEvent.press(screen.getByRole("tab", { name }));
const expectShown = (...names) =>
  names.forEach((name) => expect(screen.getByLabelText(name)).toBeOnTheScreen());

const storedText = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

function layOutPlot(name) {
  const plot = screen.getByLabelText(name);
  fireEvent(plot, "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 350, height: 140 } } });
  return pathsIn(plot);
}

async function measure(elements, { angleUnit, annotations = [] } = {}) {
  Linking.addEventListener.mockClear();
  const files = { share: jest.fn(async () => {}), onDrop: () => () => {} };
  await renderApp({ files });
  if (angleUnit) {
    press("Settings");
    press(angleUnit);
    // Or the write would land in the next test.
    await waitFor(async () => expect(await storedText()).toContain("rad"), PATIENCE);
  }
  const url = `sundog://#${encodeFragment(createScheme({ name: "Bench", elements, annotations }))}`;
  await act(async () => Linking.addEventListener.mock.calls.forEach(([, open]) => open({ url })));
  await layOutBoard();
  press("Measure");
  return { files };
}

test("a ruler snaps from a lens to its image, and the lens report puts a screen there", async () => {
  await measure([objectAt(-90, 10), ideal("lens", 30)]);
  ["Overlays", "Image points", "Fit all", "Measure", "Rulers", "Add Ruler"].forEach(press);
  await tapBoard([1, 0]);
  await tapBoard([46, 0]);
  expectShown("Length: 45.00 mm");

  openTool("Screen");
  expect(screen.getByText("No screen or detector")).toBeOnTheScreen();
  press("Lens");
  await screen.findByLabelText("Focal length: 30.00 mm");
  expectShown("Back focal length: 30.00 mm");
  expect(layOutPlot("Spherical and chromatic aberration")).not.toHaveLength(0);
  press("Add a screen at best focus");
  await screen.findByText("Screen is at best focus");
  openTool("Screen");
  await screen.findByLabelText("Intensity: 100.0%");
  expectShown("Centroid: −5.00 mm", "RMS spot: 0.00 mm");
  expect(layOutPlot(/^Profile from/)).not.toHaveLength(0);
});

test("an imported label's lettering takes a new height", async () => {
  const label = { id: "title", kind: "label", points: [[0, 0]], text: "Prism", heightMm: 10 };
  await measure([laser()], { annotations: [label] });
  press("Prism");
  fireEvent.changeText(screen.getByLabelText("Height"), "24");
  fireEvent(screen.getByLabelText("Height"), "submitEditing");
  expect(screen.getByLabelText("Height")).toHaveDisplayValue("24");
});

test("the probe reads a face in radians when Settings asks for them", async () => {
  const block = medium("block", { x: 20, thicknessMm: 40, widthMm: 100 });
  await measure([laser(beyond([0, 0], 45, -40)), block], { angleUnit: "Radians" });
  press("Probe");
  await tapBoard([0, 0]);
  expectShown(
    "Angle of incidence θ₁: 0.7854 rad",
    "Angle of refraction θ₂: 0.4909 rad",
    "Reflectance, s: 9.20%",
    "Reflectance, p: 0.847%",
  );
  press("Take the other branch");
  expect(screen.getByText("Partly linear")).toBeOnTheScreen();
});

test("a sweep is scrubbed with the board following, announced, and shared as CSV", async () => {
  const { files } = await measure([
    laser(linear(90)),
    filter("analyzer", { mode: "polarizer", axisDeg: 30 }),
    detector("meter", { x: 50 }),
  ]);
  ["Results", "Sweep"].forEach(press);
  expectShown("Vary: Axis");
  fireEvent.changeText(screen.getByLabelText("To"), "60");
  ["Run sweep", "Probe", "Results"].forEach(press);
  fireEvent.press(await screen.findByText("Export CSV", {}, PATIENCE));
  expect(files.share).toHaveBeenCalledWith({
    name: "Bench sweep.csv",
    mimeType: "text/csv",
    text: expect.stringMatching(/\r\n45,0\.5\r\n.*\r\n60,0\.75\r\n$/s),
  });

  layOutPlot("Detector intensity against Filter axis");
  act(() =>
    fireGestureHandler(getByGestureTestId("sweep-scrub"), [{ x: 100 }, { x: 200 }, { x: 349 }]),
  );
  expectShown("Filter axis: 60°", "Detector: 75.0%");
  await waitFor(
    () =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Detector: 75.0%"),
    PATIENCE,
  );
});

test("hiding faint rays changes no reading", async () => {
  await measure([laser(), medium("pane"), detector("meter", { x: 50 })]);
  press("Overlays");
  for (let step = 0; step < 10; step++) {
    fireEvent(screen.getByLabelText("Faint rays ruler"), "accessibilityAction", {
      nativeEvent: { actionName: "decrement" },
    });
  }
  expect(screen.getByLabelText("Faint rays ruler")).toHaveAccessibilityValue({ text: "−1" });
  press("Measure");
  openTool("Screen");
  press("Where the light went");
  await screen.findByLabelText("Detected: 92.3%");
  expectShown("Detector: 92.3%", "Escaped: 7.69%");
});

test("Screen finds the fringe spacing, reads the path difference at its cursor, and exports", async () => {
  const { files } = await measure([
    laser({ wavelengthsNm: [500] }),
    slit("pair", { count: 2, widthMm: 0.02, pitchMm: 0.25 }),
    wall("screen", { x: 500 }),
  ]);
  openTool("Screen");
  await screen.findByLabelText("Fringe spacing: 1.00 mm");
  fireEvent.changeText(screen.getByLabelText("Cursor position"), "2.5");
  fireEvent(screen.getByLabelText("Cursor position"), "submitEditing");
  await screen.findByLabelText("In wavelengths: 2.50 λ");
  expectShown("Path difference: 1250 nm");
  fireEvent.press(await screen.findByRole("button", { name: /Export CSV/, disabled: false }));
  expect(files.share).toHaveBeenCalledWith(expect.objectContaining({ name: "Bench profile.csv" }));
});

test("with Snap off a ruler stays where it is tapped, and Measured at can follow the source again", async () => {
  await measure([objectAt(-90, 10), ideal("lens", 30)]);
  ["Snapping", "Add Ruler"].forEach(press);
  await tapBoard([-88, 10]);
  await tapBoard([-2, 10]);
  expectShown("Length: 86.00 mm");

  press("Lens");
  fireEvent.changeText(await screen.findByLabelText("Measured at"), "450");
  fireEvent(screen.getByLabelText("Measured at"), "submitEditing");
  expect(await screen.findByText("Lens at 450 nm")).toBeOnTheScreen();
  press("Use the source’s wavelength");
  expect(await screen.findByText("Lens at 550 nm")).toBeOnTheScreen();
});

test("a larger scheme's lens report arrives from the compute service", async () => {
  const thinLenses = Array.from({ length: 8 }, (_, i) => ideal(`lens-${i}`, 800, { x: i / 1000 }));
  await measure([laser(), ...thinLenses]);
  press("Lens");
  await screen.findByLabelText("Focal length: 100.00 mm");
  expect(screen.getByText("8 optical elements at 550 nm")).toBeOnTheScreen();
});

test("the table records u and v, and its graph gives the focal length", async () => {
  const { files } = await measure(lensBench().elements);
  press("Results");
  fireEvent.press(await screen.findByText("Record", {}, PATIENCE));
  await screen.findByLabelText("Delete row 1");
  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  press("Record");
  await screen.findByLabelText("Delete row 2");
  press("Graph");
  expect(layOutPlot("1/v (mm⁻¹) against 1/u (mm⁻¹), 2 points")).toHaveLength(4);
  expect(screen.getByText(/the focal length is 60 mm/)).toBeOnTheScreen();
  press("Export CSV");
  await waitFor(() => expect(files.share.mock.calls[0][0].text).toContain("\r\n90,180,-2\r\n"));
});
