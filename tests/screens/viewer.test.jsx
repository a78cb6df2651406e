import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createPhoneServices } from "../../app/services/phone/index.js";
import { withoutGpu } from "../../dev/noGpu.jsx";
import {
  createScheme,
  decodeFragment,
  encodeFragment,
  findFragment,
} from "../../modules/scheme/index.js";
import { laser, lens } from "../support/optics.js";
import { renderApp } from "./support/renderApp.jsx";

const FRAGMENT = encodeFragment(createScheme({ name: "Focus", elements: [laser(), lens("lens")] }));
const PNG = "data:image/png;base64,iVBORw0KGgo=";
const PNG_FILE = { mimeType: "image/png", base64: "iVBORw0KGgo=" };
const PATIENTLY = { timeout: 20_000 };

const webView = () => screen.findByTestId("web-view", { includeHiddenElements: true }, PATIENTLY);

async function pageSays(message) {
  const { onMessage } = (await webView()).props;
  await act(async () => onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
}

/** Answers the app's latest request, and returns it. */
async function pageAnswers(result) {
  const request = (await webView()).props.inbox.at(-1);
  await pageSays({ type: "done", id: request.id, result });
  return request;
}

async function pressInEditor(name, replacements) {
  const real = createPhoneServices();
  const { services, user } = await renderApp({
    links: {
      ...real.links,
      takeLaunchUrl: jest.fn(async () => null).mockResolvedValueOnce(`sundog://#${FRAGMENT}`),
    },
    files: { share: jest.fn(async () => {}) },
    clipboard: { copy: jest.fn(async () => true) },
    ...replacements,
  });
  const press = async (label) =>
    user.press(await screen.findByRole("button", { name: label }, PATIENTLY));
  await press(name);
  return { ...services, press };
}

// The clock that gives the page its 3 s ticks only when a test says so.
let clocks;
beforeEach(() => {
  clocks = [];
  const real = setInterval;
  jest
    .spyOn(globalThis, "setInterval")
    .mockImplementation((tick, ms) => (ms === 100 ? -clocks.push(tick) : real(tick, ms)));
});
afterEach(() => setInterval.mockRestore());

test("the 3D view is an inline page that goes nowhere else, and exports what it shows", async () => {
  const { files, press } = await pressInEditor("3D view");
  const { source, onShouldStartLoadWithRequest: mayLoad } = (await webView()).props;
  expect(source.html.includes("default-src 'none'")).toBe(true);
  expect(source.html.includes('<body data-view="hosted">')).toBe(true);
  expect(["about:blank", "sundog://#x"].map((url) => mayLoad({ url }))).toEqual([true, false]);

  await pageSays({ type: "ready" });
  expect(await pageAnswers()).toMatchObject({
    type: "show",
    details: { scheme: { name: "Focus" } },
  });
  fireEvent.press(screen.getByRole("switch", { name: "Hide elements" }));
  expect(await pageAnswers()).toMatchObject({ type: "hideElements", details: { hidden: true } });
  await press("Export image");
  await pageAnswers(PNG);
  expect(files.share).toHaveBeenCalledWith({ name: "Focus 3D.png", ...PNG_FILE });
});

const FAILURES = {
  "no GPU": [/no 3D graphics/, () => pageSays({ type: "failed", reason: "noGpu" })],
  "no answer": [/did not answer/, () => act(async () => Array.from({ length: 30 }, clocks.at(-1)))],
  "a dead Android renderer": [/stopped working/, (view) => fireEvent(view, "renderProcessGone")],
  "a dead iOS renderer": [
    /stopped working/,
    (view) => fireEvent(view, "contentProcessDidTerminate"),
  ],
};

test.each(Object.entries(FAILURES))("%s gives 2D with a note", async (_, [note, fail]) => {
  await pressInEditor("3D view");
  await fail(await webView());
  expect(await screen.findByText(note)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "2D" })).toBeChecked();
  expect(screen.queryByTestId("web-view")).toBeNull();
});

test("the stand-in for developers behaves as a device without a GPU", async () => {
  await pressInEditor("3D view", { viewer: withoutGpu(createPhoneServices().viewer) });
  await pageSays({ type: "ready" });
  expect(screen.getByText(/no 3D graphics/)).toBeOnTheScreen();
});

test("the share sheet has the page turn the board into a PNG, and then closes it", async () => {
  const { files, press } = await pressInEditor("Share");
  await press(/Board image/);
  await pageSays({ type: "ready" });
  expect((await pageAnswers(PNG)).details.svg).toMatch(/^<svg /);
  expect(files.share).toHaveBeenCalledWith({ name: "Focus.png", ...PNG_FILE });
  expect(screen.queryByTestId("web-view", { includeHiddenElements: true })).toBeNull();
});

test("with no site address, the embed code comes with the viewer page", async () => {
  const { files, clipboard, press } = await pressInEditor("Share");
  await press(/Copy embed code/);
  const [[code]] = clipboard.copy.mock.calls;
  expect(code).toMatch(/^<iframe src="viewer\.html#/);
  expect(decodeFragment(findFragment(code)).scheme.elements).toHaveLength(2);

  await press(/Viewer page/);
  await waitFor(() => expect(files.share).toHaveBeenCalled(), PATIENTLY);
  const [[{ name, text }]] = files.share.mock.calls;
  expect([name, text.includes('href="sundog://#"')]).toEqual(["viewer.html", true]);
});
