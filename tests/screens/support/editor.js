import { fireEvent, screen } from "@testing-library/react-native";

import { layOutBoard } from "./board.js";
import { renderApp } from "./renderApp.jsx";

export const button = (name) => screen.getByRole("button", { name });
export const press = (name) => fireEvent.press(button(name));

/** A new scheme of presets, each as `["Lens", "Biconvex"]`. The last one is selected. */
export async function build(...presets) {
  const haptics = { tick: jest.fn(), thud: jest.fn(), success: jest.fn(), failure: jest.fn() };
  await renderApp({ haptics });
  fireEvent.press(screen.getByRole("tab", { name: "Studio" }));
  fireEvent.press((await screen.findAllByRole("button", { name: "New scheme" }))[0]);
  await layOutBoard();
  for (const [kind, preset] of presets) {
    press("Add element");
    fireEvent.press(screen.getByRole("tab", { name: kind }));
    press(`Add ${preset}`);
  }
  return { haptics };
}

export function pickParameter(label) {
  const name = new RegExp(`^${label}:`);
  if (!screen.queryByRole("button", { name })) press("More");
  press(name);
}

/** Types into a parameter's field, and leaves the text there. */
export function typeInto(label, text) {
  pickParameter(label);
  fireEvent(screen.getByLabelText(label), "focus");
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function setField(label, text) {
  typeInto(label, text);
  fireEvent(screen.getByLabelText(label), "submitEditing");
}
