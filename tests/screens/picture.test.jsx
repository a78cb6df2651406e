import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import jpeg from "jpeg-js";
import { Buffer } from "node:buffer";
import { PNG } from "pngjs";

import { build, press } from "./support/editor.js";
import { offerFile } from "./support/picker.js";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const PATIENCE = { timeout: 30_000 };

/** Lets each Image decode, and gives the middle pixel of the PNG that is then shown. */
function middlePixel() {
  screen
    .getAllByTestId(/^(decoding|picture-pixels)$/, { includeHiddenElements: true })
    .forEach((image) => fireEvent(image, "loadEnd"));
  const { uri } = screen.getByTestId("picture-pixels", { includeHiddenElements: true }).props
    .source;
  const { width, data } = PNG.sync.read(Buffer.from(uri.split(",")[1], "base64"));
  return [...data.subarray(2 * width * (width + 1))].slice(0, 3);
}

/** Stands in for the phone's decoder, with a green photograph. Returns its `resize`. */
function decodeAsGreen() {
  const data = Buffer.alloc(4 * 16 * 16, Buffer.from([0, 255, 0, 255]));
  async function saveAsync() {
    const file = new File(Paths.cache, "scaled.jpg");
    file.create({ overwrite: true });
    return {
      uri: file.uri,
      base64: jpeg.encode({ width: 16, height: 16, data }).data.toString("base64"),
    };
  }
  const image = { width: 4000, height: 3000, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(() => context), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context.resize;
}

test("a phone shows what an eye sees as a PNG, also of a picture from a file", async () => {
  await build(["Source", "Object"], ["Detector", "Eye"]);
  fireEvent.press(await screen.findByRole("button", { name: "Open the picture" }, PATIENCE));
  await screen.findByRole("radio", { name: "Eye chart", checked: true }, PATIENCE);

  offerFile("not a picture");
  press("Choose a picture from a file");
  await screen.findByText(/^That file is not a JPEG/);

  const resize = decodeAsGreen();
  offerFile(new Uint8Array(PNG.sync.write(new PNG({ width: 4, height: 3 }))));
  press("Choose a picture from a file");
  await screen.findByRole("radio", { name: "Yours", checked: true }, PATIENCE);
  expect(resize).toHaveBeenLastCalledWith({ width: 1024, height: 768 });
  await waitFor(
    () => expect(middlePixel().map((value) => value > 128)).toEqual([false, true, false]),
    PATIENCE,
  );
});
