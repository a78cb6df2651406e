// Studio home on the phone's real adapters. Only the native halves of the libraries stand in.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor, within } from "@testing-library/react-native";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { AppState, Linking, NativeModules, Platform } from "react-native";

import { createPhoneServices } from "../../app/services/phone/index.js";
import { encodeFragment, parseScheme } from "../../modules/scheme/index.js";
import { readFixture, sampleScheme } from "../support/fixtures.js";
import { schemeContent } from "../support/schemeContent.js";
import { layOutBoard } from "./support/board.js";
import { swipeOptions } from "./support/nativeStack.jsx";
import { offerFile } from "./support/picker.js";
import { renderApp } from "./support/renderApp.jsx";

jest.mock("expo-clipboard", () => ({
  getStringAsync: jest.fn(),
  setStringAsync: jest.fn(async () => true),
}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

const FILE = readFixture("version-1-scheme.json");
const LINK = readFixture("version-1-link.txt").trim();
const SAMPLE = sampleScheme();
const PNG = "iVBORw0KGgo=";
const PATIENTLY = { timeout: 20_000 };

const findButton = (name) => screen.findByRole("button", { name }, PATIENTLY);

async function launch() {
  const { user } = await renderApp();
  return { user, press: async (name) => user.press(await findButton(name)) };
}

async function launchStudio() {
  const app = await launch();
  await app.user.press(screen.getByRole("tab", { name: "Studio" }));
  return app;
}

async function importSample(press) {
  offerFile(`\uFEFF${FILE}`);
  await press("Import JSON");
  await press(/Choose a file/);
  await layOutBoard();
  await press("Back");
  return screen.findByTestId("scheme-card", {}, PATIENTLY);
}

/** Sends an event to whoever has subscribed to it on a module that the preset mocks. */
function emit({ addEventListener }, type, event) {
  const subscriptions = addEventListener.mock.calls.filter(([name]) => name === type);
  return act(async () => subscriptions.forEach(([, listener]) => listener(event)));
}

const nativeModals = () => screen.root.findAllByType("Modal");

const schemeKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(":scheme:"));

beforeEach(() => {
  jest.clearAllMocks();
  NativeModules.RNSVGSvgViewModule.toDataURL.mockImplementation((view, size, done) => done(PNG));
});

test("a picked file is imported, and exported through the system's share sheet", async () => {
  const { user, press } = await launchStudio();
  await user.longPress(await importSample(press));
  await press("Export");

  const [uri, options] = shareAsync.mock.lastCall;
  const exported = await new File(uri).text();
  expect(options.mimeType).toBe("application/json");
  expect(schemeContent(parseScheme(exported).scheme)).toEqual(schemeContent(SAMPLE));
  expect(JSON.parse(exported).previewPng).toBe("");

  await press("Share");
  await press(/Copy link/);
  expect(setStringAsync).toHaveBeenCalledWith(`sundog://#${encodeFragment(SAMPLE)}`);
});

test("Delete asks first, on iOS within the sheet's own modal", async () => {
  const { user, press } = await launchStudio();
  await user.longPress(await importSample(press));
  await press("Delete");
  expect(nativeModals()).toHaveLength(Platform.OS === "ios" ? 1 : 2);

  const question = within(screen.getByLabelText("Delete this scheme?"));
  await user.press(question.getByRole("button", { name: "Delete" }));
  await screen.findByText("No schemes yet", {}, PATIENTLY);
  expect(nativeModals()).toHaveLength(0);
});

test("a preview is kept under a relative path, and drawn again when its file has gone", async () => {
  await importSample((await launchStudio()).press);
  const { previewPng } = JSON.parse(await AsyncStorage.getItem((await schemeKeys())[0]));
  expect(previewPng).toMatch(/^previews\/[\w-]+\.png$/);
  const picture = new File(Paths.cache, previewPng);
  await waitFor(async () => expect(await picture.base64()).toBe(PNG), PATIENTLY);

  const keptPicture = () => screen.queryByTestId("preview-png", { includeHiddenElements: true });
  const relaunch = async () => {
    screen.unmount();
    await launch();
    await screen.findByTestId("scheme-card", {}, PATIENTLY);
  };
  await relaunch();
  expect(keptPicture()).toHaveProp("source", { uri: picture.uri });

  picture.delete();
  await relaunch();
  expect(keptPicture()).toBeNull();
  await waitFor(() => expect(picture.exists).toBe(true), PATIENTLY);
});

test("a link opens at launch, and a later one asks about unsaved work first", async () => {
  Linking.getInitialURL.mockResolvedValueOnce(LINK);
  const { press } = await launch();
  await findButton(`Rename ${SAMPLE.name}, Unsaved`);
  expect(await schemeKeys()).toEqual([]);

  await layOutBoard();
  await press("Add Laser");
  await emit(Linking, "url", { url: `sundog://#${encodeFragment({ ...SAMPLE, name: "Second" })}` });
  await press("Discard");
  await findButton("Rename Second, Unsaved");
});

test("leaving asks first, and work that the system cut off is offered again", async () => {
  const { press } = await launchStudio();
  getStringAsync.mockResolvedValueOnce(LINK);
  for (const name of ["Import JSON", "Paste", "Import"]) await press(name);
  await layOutBoard();
  await press("Add Laser");
  await press("Back");
  expect(screen.getByText("Save changes?")).toBeOnTheScreen();
  await press("Cancel");
  expect(swipeOptions().preventNativeDismiss).toBe(true);

  await emit(AppState, "change", "background");
  screen.unmount();
  const next = await launch();
  const offer = within(await screen.findByLabelText("Restore unsaved work?", {}, PATIENTLY));
  await next.user.press(offer.getByRole("button", { name: "Restore" }));
  await next.press("Save");
  await waitFor(async () => expect(await schemeKeys()).toHaveLength(1), PATIENTLY);
  const saved = JSON.parse(await AsyncStorage.getItem((await schemeKeys())[0]));
  expect(saved.elements).toHaveLength(SAMPLE.elements.length + 1);
});

test("a file's name cannot lead out of its folder", async () => {
  const { files } = createPhoneServices();
  const names = {
    "../../a/[b]?.png": "a b.png",
    "CON.png": "Sundog CON.png",
    "...png": "Sundog.png",
  };
  for (const [name, safe] of Object.entries(names)) {
    await files.share({ name, mimeType: "image/png", base64: PNG });
    expect(decodeURI(shareAsync.mock.lastCall[0])).toBe(`${Paths.cache.uri}shared/${safe}`);
  }
});
