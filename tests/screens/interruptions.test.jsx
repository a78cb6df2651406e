// On a phone a tap elsewhere does not blur a field, and a sheet is a window of its own.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Linking } from "react-native";

import { readFixture } from "../support/fixtures.js";
import { dragOnBoard } from "./support/board.js";
import { build, button, press, typeInto } from "./support/editor.js";
import { renderApp } from "./support/renderApp.jsx";

const LENS = ["Lens", "Biconvex"];

async function buildAndSave() {
  await build(LENS);
  press("Save");
  await screen.findByText("On this device");
}

async function receiveLink() {
  const url = readFixture("version-1-link.txt").trim();
  const listeners = Linking.addEventListener.mock.calls.slice(-2);
  await act(async () => listeners.forEach(([, listener]) => listener({ url })));
}

describe("a number being typed", () => {
  test("makes Back ask about saving", async () => {
    await buildAndSave();
    typeInto("Focal length", "80");
    press("Back");
    expect(await screen.findByText("Save changes?")).toBeOnTheScreen();
  });

  test("holds back the system's Back with the reason, or with the question", async () => {
    const listening = jest.spyOn(BackHandler, "addEventListener");
    const goBack = () => act(async () => void listening.mock.lastCall[1]());
    await buildAndSave();
    typeInto("Width", "500");
    await goBack();
    expect(screen.getByRole("alert")).toHaveTextContent(/twice the radius/);
    typeInto("Width", "30");
    await goBack();
    expect(screen.getByText("Save changes?")).toBeOnTheScreen();
  });

  test("is unsaved work when a link arrives", async () => {
    await buildAndSave();
    typeInto("Width", "30");
    await receiveLink();
    expect(await screen.findByText(/^Save changes/)).toBeOnTheScreen();
  });

  test("is the step that Undo takes back", async () => {
    await build(LENS);
    typeInto("Width", "30");
    press("Undo");
    expect(button("Width: 40 mm")).toBeOnTheScreen();
    press("Redo");
    expect(button("Width: 30 mm")).toBeOnTheScreen();
  });

  test("counts before a nudge, a drag or Lock", async () => {
    await build(LENS);
    typeInto("Width", "30");
    press("Increase Width");
    expect(button("Width: 30.1 mm")).toBeOnTheScreen();

    typeInto("Width", "25");
    // prettier-ignore
    await dragOnBoard([[0, 0], [30, 0], [60, 0]]);
    expect(button("X: 60 mm")).toBeOnTheScreen();
    expect(button("Width: 25 mm")).toBeOnTheScreen();

    typeInto("Width", "20");
    fireEvent.press(screen.getByRole("switch", { name: "Lock" }));
    expect(screen.getByRole("switch", { name: "Lock" })).toBeChecked();
    expect(button("Width: 20 mm")).toBeOnTheScreen();
  });

  test("stays in view with the reason when it is refused", async () => {
    await build(LENS);
    typeInto("Width", "500");
    press(/^Focal length:/);
    expect(screen.getByRole("alert")).toHaveTextContent(/twice the radius/);
    expect(screen.getByLabelText("Width")).toHaveDisplayValue("40");
  });
});

test("a second tap that outruns the screen presses nothing, but a nudge repeats", async () => {
  const tap = (name, pageY) => fireEvent.press(button(name), { nativeEvent: { pageX: 50, pageY } });
  await build(["Filter", "Polarizer"]);
  tap("Increase Axis", 700);
  tap("Increase Axis", 700);
  expect(button("Axis: 0.2°")).toBeOnTheScreen();
  tap("Duplicate", 500);
  tap("Delete", 500);
  expect(screen.getByLabelText("Board with 2 elements")).toBeOnTheScreen();
});

test("a link that arrives over a sheet closes it", async () => {
  await renderApp();
  fireEvent.press(screen.getByRole("tab", { name: "Studio" }));
  fireEvent.press(await screen.findByRole("button", { name: "Import JSON" }));
  const sheetButton = () => screen.queryByText("Paste", { includeHiddenElements: true });
  expect(sheetButton()).not.toBeNull();

  await receiveLink();
  await screen.findByRole("button", { name: /^Rename .*Unsaved$/ });
  expect(sheetButton()).toBeNull();
});
