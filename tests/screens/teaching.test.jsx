import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { writeToCache } from "../../app/services/phone/files.js";
import { dragOnBoard, layOutBoard } from "./support/board.js";
import { build, button, press } from "./support/editor.js";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PATIENCE = { timeout: 20_000 };

async function shareAs(name, landmark) {
  await build(["Source", "Object"], ["Lens", "Converging lens"]);
  press("Share");
  press(name);
  await screen.findByRole("button", { name: landmark }, PATIENCE);
}

test("a presentation hides its light, steps it on, and takes a drag and a pen stroke", async () => {
  await shareAs(/^Present/, "Stop presenting");
  await layOutBoard();
  fireEvent.press(screen.getByRole("switch", { name: "Light" }));
  press("Forward one surface");
  expect(screen.getAllByText("Step 1 of 3")[0]).toBeOnTheScreen();
  expect(screen.queryByLabelText("Live equation")).toBeNull();
  // prettier-ignore
  await dragOnBoard([[-150, 2], [-100, 2], [-120, 2]]);
  press("Forward one surface");
  press("Forward one surface");
  expect(await screen.findByText("Real, inverted, same size")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("switch", { name: "Pen" }));
  // prettier-ignore
  await dragOnBoard([[-120, 2], [-100, 20], [-80, 2]]);
  expect(button("Erase all pen strokes")).toBeEnabled();
  expect(screen.getByText("Real, inverted, same size")).toBeOnTheScreen();
});

test("a worksheet goes to the phone's printer on its own paper size, and to the share sheet as a PDF", async () => {
  await shareAs(/^Worksheet/, "Print");
  fireEvent.changeText(screen.getByLabelText("Title"), "Lenses 1/2");
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
  press("Print");
  await waitFor(() => expect(printAsync).toHaveBeenCalled(), PATIENCE);
  const a4 = { width: 595, height: 842, html: expect.stringContaining(">Lenses 1/2</text>") };
  expect(printAsync.mock.lastCall[0]).toMatchObject(a4);
  expect(screen.queryByText(/could not/)).toBeNull();

  printToFileAsync.mockRejectedValueOnce(new Error("No space"));
  press("Share PDF");
  expect(await screen.findByText(/^The PDF could not be made/, {}, PATIENCE)).toBeOnTheScreen();

  const base64 = btoa("%PDF");
  printToFileAsync.mockResolvedValueOnce({
    uri: writeToCache("Print/1.pdf", { base64 }).uri,
    base64,
  });
  press("Share PDF");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), PATIENCE);
  expect(decodeURI(shareAsync.mock.lastCall[0])).toMatch(/\/Lenses 1 2\.pdf$/);
});
