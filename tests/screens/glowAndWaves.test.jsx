import { act, screen } from "@testing-library/react-native";

import { layOutBoard } from "./support/board.js";
import { pathsIn } from "./support/drawing.js";
import { renderApp } from "./support/renderApp.jsx";

const HIDDEN = { includeHiddenElements: true };
const PATIENCE = { timeout: 20_000 };

async function openBoard() {
  const { user } = await renderApp();
  await user.press(await screen.findByRole("button", { name: /Principal focus/ }));
  await user.press(await screen.findByRole("radio", { name: "2D" }));
  await layOutBoard();
  return user;
}

test("an example's glow is shown as an image, and its waves as paths that can be paused", async () => {
  const user = await openBoard();
  await user.press(screen.getByRole("button", { name: /: Rays$/ }));
  const glow = await screen.findByTestId("board-glow", HIDDEN, PATIENCE);
  expect(glow.props.source.uri).toMatch(/^data:image\/png;base64,/);

  await user.press(screen.getByRole("button", { name: /: Glow$/ }));
  await screen.findByText(/Wavelengths are drawn \d+× longer/, {}, PATIENCE);
  expect(screen.queryByTestId("board-glow", HIDDEN)).toBeNull();
  const paths = pathsIn(screen.getByTestId("board-waves"));
  expect(paths.some((d) => /^M-?\d+ -?\d+l/.test(d))).toBe(true);

  await act(() => jest.advanceTimersByTimeAsync(200));
  await user.press(screen.getByRole("button", { name: "Pause the waves" }));
  expect(screen.getByRole("button", { name: "Play the waves" })).toBeOnTheScreen();
});
