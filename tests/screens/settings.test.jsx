import { screen } from "@testing-library/react-native";

import { ENGLISH } from "../../modules/text/index.js";
import { renderApp } from "./support/renderApp.jsx";

test("large text takes effect at once", async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole("tab", { name: "Settings" }));
  expect(screen.getByText("Text size")).toHaveStyle({ fontSize: 15 });
  await user.press(screen.getByRole("radio", { name: "Large" }));
  expect(screen.getByText("Text size")).toHaveStyle({ fontSize: 18 });
});

const FRENCH_WORDS = {
  settings: { language: { title: "Langue" } },
  shell: { titles: { examples: "Exemples", settings: "Réglages" } },
};
const main = async () => ({ default: JSON.stringify(FRENCH_WORDS) });

const withFrench = (...preferred) => ({
  languages: [
    ENGLISH,
    { code: "fr", name: "Français", signConvention: "cartesian", parts: { main } },
  ],
  locales: { preferred: () => preferred, declare() {} },
});

test("the first launch follows the phone, and the sign convention follows the language until it is chosen", async () => {
  const { user } = await renderApp(withFrench("de-CH", "fr-CH"));
  async function choose(row, name) {
    await user.press(await screen.findByRole("button", { name: row }));
    await user.press(screen.getByRole("radio", { name }));
  }
  await user.press(screen.getByRole("tab", { name: "Réglages" }));
  expect(screen.getByRole("radio", { name: "Cartesian" })).toBeChecked();

  await choose(/Langue/, "English");
  expect(await screen.findByRole("tab", { name: "Settings" })).toBeSelected();
  expect(screen.getByRole("radio", { name: "Real is positive" })).toBeChecked();
  await user.press(screen.getByRole("radio", { name: "Cartesian" }));
  await user.press(screen.getByRole("radio", { name: "Real is positive" }));

  await choose(/Language/, /Same as this device/);
  const examples = await screen.findByRole("tab", { name: "Exemples" });
  expect(screen.getByRole("radio", { name: "Real is positive" })).toBeChecked();
  await user.press(examples);
  expect(screen.getByRole("heading", { name: "Exemples" })).toBeOnTheScreen();
});
