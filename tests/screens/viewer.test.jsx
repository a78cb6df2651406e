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
import { findWebView, webViews } from "./support/webView.jsx";

const FRAGMENT = encodeFragment(createScheme({ name: "Focus", elements: [laser(), lens("lens")] }));
const PNG = "data:image/png;base64,iVBORw0KGgo=";
const PNG_FILE = { mimeType: "image/png", base64: "iVBORw0KGgo=" };
const PATIENTLY = { timeout: 20_000 };

// Longer than any wait of a test, which also runs on the fake clock.
const DEADLINES = { answerMs: 100_000, finishMs: 200_000 };

async function pageSays(message) {
  const { postToApp } = await findWebView();
  await act(async () => postToApp(JSON.stringify(message)));
}

/** Answers the app's next request, and returns it. */
async function pageAnswers(result) {
  const { inbox } = await findWebView();
  await waitFor(() => expect(inbox).toHaveLength(1), PATIENTLY);
  const request = inbox.pop();
  await pageSays({ type: "done", id: request.id, result });
  return request;
}

async function pageDies() {
  const { die } = await findWebView();
  await act(async () => die());
}

async function pressInEditor(name, replacements) {
  const real = createPhoneServices();
  const { services, user } = await renderApp({
    links: {
      ...real.links,
      takeLaunchUrl: jest.fn(async () => null).mockResolvedValueOnce(`sundog://#${FRAGMENT}`),
    },
    files: { ...real.files, share: jest.fn(async () => {}) },
    clipboard: { copy: jest.fn(async () => true) },
    viewer: { ...real.viewer, deadlines: DEADLINES },
    ...replacements,
  });
  const press = async (label) =>
    user.press(await screen.findByRole("button", { name: label }, PATIENTLY));
  await press(name);
  return { ...services, press };
}

test("the 3D view is an inline page that goes nowhere else, and exports what it shows", async () => {
  const { files, press } = await pressInEditor("3D view");
  const { html, mayLoad } = await findWebView();
  expect(html.includes("default-src 'none'")).toBe(true);
  expect(html.includes('<body data-view="hosted">')).toBe(true);
  expect(["about:blank", "sundog://#x"].map(mayLoad)).toEqual([true, false]);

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
  "no answer": [
    /did not answer/,
    () => act(async () => jest.advanceTimersByTime(DEADLINES.answerMs)),
  ],
  "a WebView that dies": [/stopped working/, pageDies],
};

test.each(Object.entries(FAILURES))(
  "%s gives 2D with a note, and 3D can be tried again",
  async (_, [note, fail]) => {
    await pressInEditor("3D view");
    await findWebView();
    await fail();
    expect(await screen.findByText(note)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "2D" })).toBeChecked();
    expect(webViews.size).toBe(0);

    fireEvent.press(screen.getByRole("radio", { name: "3D" }));
    await pageSays({ type: "ready" });
    expect((await pageAnswers()).type).toBe("show");
    expect(screen.getByRole("button", { name: "Export image" })).toBeOnTheScreen();
    expect(screen.queryByText(note)).toBeNull();
  },
);

const INTERRUPTIONS = {
  "the WebView dies": [/could not be made. The 3D view stopped/, pageDies],
  "2D is chosen": [
    /could not be made. The 3D view was closed/,
    () => act(async () => fireEvent.press(screen.getByRole("radio", { name: "2D" }))),
  ],
};

test.each(Object.entries(INTERRUPTIONS))(
  "Export image says why it gave nothing when %s",
  async (_, [reason, interrupt]) => {
    const { files, press } = await pressInEditor("3D view");
    await pageSays({ type: "ready" });
    await pageAnswers();
    await press("Export image");
    await interrupt();
    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(files.share).not.toHaveBeenCalled();
  },
);

test("the stand-in for developers behaves as a device without a GPU", async () => {
  await pressInEditor("3D view", { viewer: withoutGpu(createPhoneServices().viewer) });
  await pageSays({ type: "ready" });
  expect(screen.getByText(/no 3D graphics/)).toBeOnTheScreen();
});

test("images are made in turn and once each, though the share sheet has closed", async () => {
  const { files, press } = await pressInEditor("Share");
  for (const name of [/3D image/, /Board image/, /3D image/, "Close"]) await press(name);
  await pageSays({ type: "ready" });
  await pageAnswers();
  expect((await pageAnswers(PNG)).type).toBe("photograph");
  await pageSays({ type: "ready" });
  expect((await pageAnswers(PNG)).details.svg).toMatch(/^<svg /);
  expect(files.share.mock.calls).toEqual(
    ["Focus 3D.png", "Focus.png"].map((name) => [{ name, ...PNG_FILE }]),
  );
  expect(webViews.size).toBe(0);
});

test("an image whose WebView dies says so, and the next is still made", async () => {
  const { files, press } = await pressInEditor("Share");
  for (const name of [/3D image/, /Board image/]) await press(name);
  await pageSays({ type: "ready" });
  await pageDies();
  expect(await screen.findByText(/could not be made/)).toBeOnTheScreen();
  await pageSays({ type: "ready" });
  await pageAnswers(PNG);
  expect(files.share.mock.calls).toEqual([[{ name: "Focus.png", ...PNG_FILE }]]);
});

test("with no site address, the embed code comes with the viewer page", async () => {
  const { files, clipboard, press } = await pressInEditor("Share");
  await press(/Copy embed code/);
  const [[code]] = clipboard.copy.mock.calls;
  expect(code).toMatch(/^<iframe src="viewer\.html#/);
  expect(decodeFragment(findFragment(code)).scheme.elements).toHaveLength(2);

  await press("More options");
  await press(/Viewer page/);
  await waitFor(() => expect(files.share).toHaveBeenCalled(), PATIENTLY);
  const [[{ name, text }]] = files.share.mock.calls;
  expect([name, text.includes('href="sundog://#"')]).toEqual(["viewer.html", true]);
});
