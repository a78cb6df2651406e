import { screen } from "@testing-library/react-native";

import { renderApp } from "./support/renderApp.jsx";

test("large text takes effect at once", async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole("tab", { name: "Settings" }));
  expect(screen.getByText("Text size")).toHaveStyle({ fontSize: 15 });
  await user.press(screen.getByRole("radio", { name: "Large" }));
  expect(screen.getByText("Text size")).toHaveStyle({ fontSize: 18 });
});
