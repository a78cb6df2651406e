import { screen } from "@testing-library/react-native";

import { renderApp } from "./support/renderApp.jsx";

test("an example is found, read and opened in Studio", async () => {
  const { user } = await renderApp();
  await user.paste(screen.getByLabelText("Search examples"), "plossl");
  await user.press(await screen.findByLabelText("Plössl eyepiece, Telescopes"));
  expect((await screen.findAllByText(/MIL-HDBK-141/)).length).toBeGreaterThan(0);
  await user.press(screen.getByRole("button", { name: "Open in Studio" }));
  expect(await screen.findByText("Unsaved")).toBeOnTheScreen();
});

test("a topic chip leads to an example, whose experiment asks first and answers after", async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole("radio", { name: "Shadows" }));
  await user.press(await screen.findByLabelText("Shadow, Other"));
  await user.press(await screen.findByRole("button", { name: "Move the card towards the lamp" }));
  expect(screen.queryByText(/twice as high/)).toBeNull();
  await user.press(screen.getByRole("button", { name: "It gets larger" }));
  expect(screen.getByText("As you predicted")).toBeOnTheScreen();
  expect(screen.getByText(/twice as high: 100\smm/)).toBeOnTheScreen();
});
