import { act, render, waitFor } from "@testing-library/react-native";

import { createWebViewCompute } from "../../app/services/phone/compute.jsx";
import { traceRays } from "../../modules/engine/index.js";
import { withDefaults } from "../../modules/kinds/index.js";
import { loadComputePage } from "./support/computePage.js";
import { findWebView, webViews } from "./support/webView.jsx";

const READY_WITHIN_MS = 60_000;

// Enough segments to cross in several packets.
const elements = [
  { id: "source", kind: "source", x: -50, props: { rayCount: 64, spreadDeg: 10 } },
  ...[0, 20, 40].map((x) => ({ id: `lens at ${x}`, kind: "lens", x })),
].map(withDefaults);
const expected = traceRays(elements);

function startTracing(compute) {
  const onDone = jest.fn();
  compute.run("trace", { elements }).then(onDone);
  return async function expectTraced() {
    await waitFor(() => expect(onDone).toHaveBeenCalledTimes(1));
    expect(onDone.mock.calls[0][0]).toEqual(expected);
  };
}

function renderCompute() {
  const compute = createWebViewCompute({ readyWithinMs: READY_WITHIN_MS });
  render(<compute.Host />);
  return compute;
}

test("the WebView starts with the first job, and its typed arrays arrive whole", async () => {
  const compute = renderCompute();
  expect(webViews.size).toBe(0);
  expect(expected.count).toBeGreaterThan(3000);
  const expectTraced = startTracing(compute);
  const page = await loadComputePage();
  await page.work();
  await expectTraced();
});

test("when the WebView dies, its job is finished in place and the next gets a new one", async () => {
  const compute = renderCompute();
  const expectFirst = startTracing(compute);
  const { view, work } = await loadComputePage();
  await work(1);
  act(view.die);
  expect(webViews.size).toBe(0);
  await expectFirst();

  const expectSecond = startTracing(compute);
  await (await loadComputePage()).work();
  await expectSecond();
});

test("a WebView that never answers leaves the job to be done in place", async () => {
  const expectTraced = startTracing(renderCompute());
  await findWebView();
  jest.advanceTimersByTime(READY_WITHIN_MS);
  await expectTraced();
});
