import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  Platform,
} from "react-native";

import { WINDOW_CONTROLS } from "../../app/theme.js";
import { dragOnBoard, tapBoard } from "./support/board.js";
import { build, button, pickParameter, press, setField } from "./support/editor.js";
import { swipeOptions } from "./support/nativeStack.jsx";

test("crossed polarizers darken the detector, until one is dragged out of the beam", async () => {
  await build(
    ["Source", "Laser"],
    ["Filter", "Polarizer"],
    ["Filter", "Polarizer"],
    ["Detector", "Detector"],
  );
  expect(screen.getByLabelText("Detector: 50.0%")).toBeOnTheScreen();
  await tapBoard([20, 0]);
  setField("Axis", "90");
  expect(screen.getByLabelText("Detector: 0.0%")).toBeOnTheScreen();

  // prettier-ignore
  await dragOnBoard([[20, 0], [20, 30], [20, 50]]);
  expect(screen.getByLabelText("Detector: 50.0%")).toBeOnTheScreen();
  press("Undo");
  expect(screen.getByLabelText("Detector: 0.0%")).toBeOnTheScreen();
});

test("a lens keeps its width when given one that its faces cannot span", async () => {
  await build(["Lens", "Biconvex"]);
  setField("Width", "121");
  expect(screen.getByRole("alert")).toHaveTextContent(/twice the radius/);
  expect(AccessibilityInfo.announceForAccessibility.mock.lastCall[0]).toMatch(/twice the radius/);
  expect(screen.getByLabelText("Width")).toHaveDisplayValue("40");
});

test("a number left in a field counts, though a tap elsewhere does not blur it", async () => {
  await build(["Lens", "Biconvex"]);
  fireEvent.changeText(screen.getByLabelText("Focal length"), "80,5");
  press(/^X:/);
  expect(button("Focal length: 80.5 mm")).toBeOnTheScreen();
});

test("a field is left when Android's Back closes the keyboard, but not when an iPad undocks it", async () => {
  await build(["Lens", "Biconvex"]);
  const leave = jest.spyOn(Keyboard, "dismiss");
  fireEvent(screen.getByLabelText("Focal length"), "focus");
  await act(async () => void DeviceEventEmitter.emit("keyboardDidHide"));
  expect(leave).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

test("only a swipe from the edge leaves the editor", async () => {
  await build();
  expect(swipeOptions().fullScreenSwipeEnabled).toBe(false);
});

test("the ruler ticks at each step of a scrub, and answers a screen reader", async () => {
  const { haptics } = await build(["Filter", "Polarizer"]);
  haptics.tick.mockClear();
  const track = screen.getByTestId("ruler-track", { includeHiddenElements: true });
  fireEvent(track, "slidingStart", 200);
  for (const position of [215, 214, 213, 213, 212]) fireEvent(track, "valueChange", position);
  fireEvent(track, "slidingComplete", 212);
  expect(haptics.tick).toHaveBeenCalledTimes(3);

  const ruler = screen.getByRole("adjustable", { name: "Axis ruler" });
  fireEvent(ruler, "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  expect(ruler).toHaveAccessibilityValue({ text: "4°" });
  press("Undo");
  press("Undo");
  expect(ruler).toHaveAccessibilityValue({ text: "0°" });
});

test("nudges of two wavelengths are two undo steps", async () => {
  await build(["Source", "Laser"]);
  pickParameter("Wavelengths");
  press("Add wavelength");
  const [first, second] = screen.getAllByRole("radio", { name: /\d/ });
  const field = () => screen.getByLabelText("Wavelength");
  for (const [chip, typed] of [
    [first, "500"],
    [second, "600"],
  ]) {
    fireEvent.press(chip);
    fireEvent.changeText(field(), typed);
  }
  press("Increase Wavelength");
  fireEvent.press(first);
  press("Increase Wavelength");
  press("Undo");
  expect(first).toHaveTextContent("500");
  expect(second).toHaveTextContent("600.1");
});

test("on Android a sheet's field takes the focus only once its window shows", async () => {
  await build();
  press(/^Rename/);
  expect(screen.getByLabelText("Name")).toHaveProp("autoFocus", Platform.OS !== "android");
  fireEvent(screen.getByLabelText("Name"), "show");
  expect(screen.getByLabelText("Name")).toHaveProp("autoFocus", true);
});

if (Platform.OS === "ios") {
  test("Back stands clear of the buttons of an iPad's window", async () => {
    const spies = [
      jest.spyOn(Platform, "isPad", "get").mockReturnValue(true),
      jest.spyOn(Platform, "Version", "get").mockReturnValue("26.1"),
    ];
    await build();
    const window = Dimensions.get("window");
    expect(screen.getByTestId("title-bar")).not.toHaveStyle({ marginLeft: WINDOW_CONTROLS.width });
    act(() =>
      Dimensions.set({ window: { ...window, height: window.height - 100 }, screen: window }),
    );
    expect(screen.getByTestId("title-bar")).toHaveStyle({ marginLeft: WINDOW_CONTROLS.width });
    spies.forEach((spy) => spy.mockRestore());
  });
}
