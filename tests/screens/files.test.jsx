// The picker and the share sheet, when they are cancelled or fail. Only their native halves stand in.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { singlet, zemax } from "../importers/support/lenses.js";
import { LINK } from "../importers/support/scenes.js";
import { sampleScheme } from "../support/fixtures.js";
import { offerFile } from "./support/picker.js";
import { renderApp } from "./support/renderApp.jsx";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

const SAMPLE = sampleScheme();
const PATIENTLY = { timeout: 20_000 };

const findText = (text) => screen.findByText(text, {}, PATIENTLY);
const problem = () => screen.queryByRole("button", { name: "Dismiss" });

async function storedSchemes() {
  const keys = await AsyncStorage.getAllKeys();
  return AsyncStorage.multiGet(keys.filter((key) => key.includes(":scheme:")));
}

async function openStudioWithSample() {
  await AsyncStorage.setItem(`sundog:scheme:${SAMPLE.id}`, JSON.stringify(SAMPLE));
  const { user } = await renderApp();
  await user.press(screen.getByRole("tab", { name: "Studio" }));
  return async (name) => user.press(await screen.findByRole("button", { name }, PATIENTLY));
}

afterEach(() => jest.clearAllMocks());

test("a picker that is cancelled or fails changes nothing, and can be tried again", async () => {
  const press = await openStudioWithSample();
  const before = await storedSchemes();
  await press("Import JSON");

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press(/Choose a file/);
  // Expo Go may not read the copy that Android's picker makes.
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === "ios");
  expect(problem()).toBeNull();

  const failures = [
    [() => getDocumentAsync.mockRejectedValueOnce(new Error("No activity")), /could not be read/],
    [() => offerFile(JSON.stringify(SAMPLE).slice(0, 300)), /not valid JSON/],
    [() => offerFile("{}").delete(), /could not be read/],
    [() => offerFile(Uint8Array.of(0x22, 0xb5, 0x22)), /not saved as UTF-8/],
  ];
  for (const [arrange, reason] of failures) {
    arrange();
    await press(/Choose a file/);
    await findText(reason);
  }
  expect(await storedSchemes()).toEqual(before);

  offerFile(JSON.stringify({ name: "5 µm", elements: [SAMPLE.elements[0], { kind: "fibre" }] }));
  await press(/Choose a file/);
  await findText("Skipped 1 element of unknown kind: fibre.");
  await findText("Imported “5 µm”");
  expect(await storedSchemes()).toHaveLength(2);
});

test("a share sheet that is cancelled says nothing, and one that fails says so", async () => {
  const press = await openStudioWithSample();
  const before = await storedSchemes();
  await press(`Actions for ${SAMPLE.name}`);

  // Both systems report a cancelled sheet as they do a used one.
  await press("Export");
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1), PATIENTLY);
  expect(problem()).toBeNull();

  const noRoom = () => {
    throw new Error("No space left on device");
  };
  const failures = [
    () => shareAsync.mockRejectedValueOnce(new Error("Another share request is being processed")),
    () => jest.spyOn(File.prototype, "write").mockImplementationOnce(noRoom),
  ];
  for (const arrange of failures) {
    arrange();
    await press("Export");
    await findText(/could not be handed over/);
    await press("Dismiss");
  }

  await press("Export");
  expect(shareAsync).toHaveBeenCalledTimes(3);
  expect(JSON.parse(await new File(shareAsync.mock.lastCall[0]).text()).name).toBe(SAMPLE.name);
  expect(problem()).toBeNull();
  expect(await storedSchemes()).toEqual(before);
});

test("another program's files open in the editor, and an unknown glass is asked for", async () => {
  const press = await openStudioWithSample();
  await press("Import JSON");
  offerFile(LINK);
  await press(/Choose a file/);
  await findText("Imported “Linked”");
  await press("Back");

  await press("Import JSON");
  offerFile(zemax(singlet("GLAS MOONROCK")));
  await press(/Choose a file/);
  await press(/^B270/);
  await press("Show");
  await findText("The glass MOONROCK was replaced by B270, as you chose.");
});
