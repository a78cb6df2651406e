import assert from "node:assert/strict";
import { test } from "node:test";

import { createRunner } from "../../modules/compute/createRunner.js";
import { createCompute, followJob } from "../../modules/compute/index.js";
import { createTextBridge } from "../../modules/compute/textBridge.js";
import { JOBS } from "../../modules/compute/jobs.js";
import { traceRays } from "../../modules/engine/index.js";
import { withDefaults } from "../../modules/kinds/index.js";
import { phrase, PhrasedError } from "../../modules/text/index.js";

const jobs = {
  *echo(input) {
    yield;
    return input;
  },
  *endless(_input, report) {
    for (let steps = 0; ; steps++) yield report(steps);
  },
  refuse() {
    throw new PhrasedError(phrase("editor:itemCount", { count: 3 }));
  },
};
const loadJobs = async () => jobs;

/** A thread behind two text bridges. `texts` gathers all that crosses. */
function overText(texts = []) {
  const deliver = (getEnd) => (text) => {
    texts.push(text);
    setImmediate(() => getEnd().receive(text));
  };
  function connect({ onMessage }) {
    const app = createTextBridge({ post: deliver(() => page), onMessage });
    const page = createTextBridge({
      post: deliver(() => app),
      onMessage: (message) => runner.receive(message),
    });
    const runner = createRunner({ jobs, send: page.send, defer: setImmediate });
    page.send({ type: "ready" });
    return app;
  }
  return createCompute({ connect });
}

const PLACES = { "in place": () => createCompute({ loadJobs }), "over text": () => overText() };

for (const [place, create] of Object.entries(PLACES)) {
  test(`${place}, an endless job reports, lets a quick one through, and can be cancelled`, async () => {
    const compute = create();
    const endless = new AbortController();
    const steps = await new Promise((onProgress) =>
      compute.run("endless", {}, { signal: endless.signal, onProgress }),
    );
    assert.ok(Number.isInteger(steps));
    assert.equal(await compute.run("echo", 7), 7);
    endless.abort();
  });

  test(`${place}, a job's error keeps its phrase, and an unknown job is refused`, async () => {
    const compute = create();
    await assert.rejects(compute.run("refuse", {}), {
      message: "3 items",
      phrase: phrase("editor:itemCount", { count: 3 }),
    });
    await assert.rejects(compute.run("toString", {}), /no job named toString/);
  });
}

test("typed arrays and what JSON lacks cross as text, in packets of bounded size", async () => {
  const large = Float64Array.from({ length: 100_001 }, (_, i) => Math.sin(i));
  const input = {
    large,
    part: large.subarray(5, 9),
    pixels: new Uint8ClampedArray([1, 2, 255]),
    nothing: new Int16Array(0),
    odd: [NaN, Infinity, -0, undefined, new Map([["λ", new Set([1])]])],
  };
  const texts = [];
  assert.deepEqual(await overText(texts).run("echo", input), input);
  assert.ok(texts.every((text) => text.length < 200_000));
});

test("an element crosses once while it stays among the jobs' elements, wherever it stands", async () => {
  const [a, b, c, d] = ["first", "second", "third", "fourth"].map((id) => ({ id, props: { id } }));
  const texts = [];
  const compute = overText(texts);
  for (const elements of [[a, b, c], [c, a, d], [], [d, a], [a]]) {
    assert.deepEqual(await compute.run("echo", { elements, x: 1 }), { elements, x: 1 });
  }
  const starts = texts.filter((text) => text.includes("echo"));
  const crossings = ({ id }) => starts.filter((text) => text.includes(id)).length;
  assert.deepEqual([a, b, c, d].map(crossings), [2, 1, 1, 2]);
});

test("a thread that has been loaded again gets whole elements, and loses no job", async () => {
  let thread;
  let reload;
  function connect({ onMessage }) {
    reload = () => {
      thread = createRunner({ jobs, send: onMessage, defer: setImmediate });
      setImmediate(() => onMessage({ type: "ready" }));
    };
    reload();
    return { send: (message) => thread.receive(structuredClone(message)) };
  }
  const compute = createCompute({ connect });
  const input = { elements: [{ id: "lens" }] };
  await compute.run("echo", input);
  reload();
  assert.deepEqual(await compute.run("echo", input), input);
});

test("jobs run in place when the thread stays silent", async () => {
  const compute = createCompute({ connect: () => ({}), loadJobs, readyWithinMs: 1 });
  assert.equal(await compute.run("echo", 7), 7);
});

test("a thread that keeps dying loses no job, and is given up", async () => {
  let starts = 0;
  function connect({ onMessage, onGone }) {
    starts++;
    setImmediate(() => onMessage({ type: "ready" }));
    return { send: () => setImmediate(onGone) };
  }
  const compute = createCompute({ connect, loadJobs });
  for (let i = 0; i < 6; i++) assert.equal(await compute.run("echo", i), i);
  assert.equal(starts, 3);
});

test("a prepared thread starts before any job, and only once", async () => {
  let starts = 0;
  function connect({ onMessage }) {
    starts++;
    setImmediate(() => onMessage({ type: "ready" }));
    return { send: createRunner({ jobs, send: onMessage, defer: setImmediate }).receive };
  }
  const compute = createCompute({ connect });
  compute.prepare();
  assert.equal(starts, 1);
  compute.prepare();
  assert.equal(await compute.run("echo", 7), 7);
  assert.equal(starts, 1);
});

test("the trace job gives what traceRays gives", async () => {
  const elements = [
    withDefaults({ id: "source", kind: "source", x: -50 }),
    withDefaults({ id: "lens", kind: "lens" }),
  ];
  assert.deepEqual(
    await createCompute({ loadJobs: async () => JOBS }).run("trace", { elements }),
    traceRays(elements),
  );
});

test("changing input gets the draft under way, then the latest draft, then the final", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const shown = [];
  let hear;
  const next = () => new Promise((resolve) => (hear = resolve));
  const follower = followJob(overText(), "echo", ({ value }) => hear(shown.push(value)), {
    hasDraft: true,
  });
  for (const x of [1, 2, 3]) follower.update({ x }, 120);
  await next();
  await next();
  t.mock.timers.tick(120);
  await next();
  assert.deepEqual(shown, [{ x: 1, isDraft: true }, { x: 3, isDraft: true }, { x: 3 }]);
});
