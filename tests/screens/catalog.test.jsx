import { screen } from "@testing-library/react-native";

import { renderApp } from "./support/renderApp.jsx";

test("an example is found, read and opened in Studio", async () => {
  const { user } = await renderApp();
  await user.paste(screen.getByLabelText("Search examples"), "plossl");
  await user.press(await screen.findByLabelText("Plössl eyepiece, Telescopes"));
  expect(screen.getAllByText(/MIL-HDBK-141/).length).toBeGreaterThan(0);
  await user.press(screen.getByRole("button", { name: "Open in Studio" }));
  expect(await screen.findByText("Unsaved")).toBeOnTheScreen();
});
