import assert from "node:assert/strict";
import { test } from "node:test";

import { createConnection, DEADLINES } from "../../modules/viewer/index.js";

const FAILURES = {
  noGpu: "This device has no 3D graphics.",
  silent: "The 3D view did not answer in time.",
};

function connect() {
  let interval = null;
  const connection = createConnection(DEADLINES, {
    setInterval: (tick, ms) => (interval = { tick, ms }),
    clearInterval: () => (interval = null),
  });
  const sent = [];
  const failures = [];
  const close = connection.open({
    post: (text) => sent.push(JSON.parse(text)),
    onFailure: ({ message }) => failures.push(message),
  });
  connection.expectPage();
  return {
    ...connection,
    sent,
    failures,
    close,
    hear: (message) => connection.receive(JSON.stringify(message)),
    wait(ms) {
      for (let left = ms; interval && left >= interval.ms;) {
        left -= interval.ms;
        interval.tick();
      }
    },
  };
}

test("requests wait for the page, go one at a time, and get their own answers", async () => {
  const { request, hear, sent } = connect();
  const answers = [request("show", { scheme: "a" }), request("photograph")];
  assert.deepEqual(sent, []);

  hear({ type: "ready" });
  assert.deepEqual(sent, [{ id: 1, type: "show", details: { scheme: "a" } }]);
  hear({ type: "done", id: 2, result: "too early" });
  hear({ type: "done", id: 1, result: "shown" });
  hear({ type: "done", id: 1, result: "repeated" });
  hear({ type: "done", id: 2, result: "picture" });
  assert.deepEqual(await Promise.all(answers), ["shown", "picture"]);
});

test("a page that is not ready within 3 s has failed, and stays failed", async () => {
  const { request, hear, wait, failures, sent } = connect();
  const waiting = request("show");
  wait(2900);
  assert.deepEqual(failures, []);
  wait(100);
  hear({ type: "ready" });

  assert.deepEqual([failures, sent], [[FAILURES.silent], []]);
  await assert.rejects(waiting, { message: FAILURES.silent });
  await assert.rejects(request("show"), { message: FAILURES.silent });
});

test("a request must be acknowledged within 3 s", async () => {
  const { request, hear, wait } = connect();
  hear({ type: "ready" });
  const waiting = request("show");
  wait(3000);
  await assert.rejects(waiting, { message: FAILURES.silent });
});

test("work that was acknowledged may take longer, but not for ever", async () => {
  const { request, hear, wait, failures } = connect();
  hear({ type: "ready" });
  const waiting = request("photograph");
  hear({ type: "received", id: 1 });
  wait(20_000);
  assert.deepEqual(failures, []);
  wait(60_000);
  await assert.rejects(waiting, { message: FAILURES.silent });
});

test("a page that has drawn once may be busy with a slow frame when the next request comes", async () => {
  const { request, hear, wait } = connect();
  hear({ type: "ready" });
  request("show");
  hear({ type: "done", id: 1 });
  const waiting = request("photograph");
  wait(10_000);
  hear({ type: "done", id: 2, result: "picture" });
  assert.equal(await waiting, "picture");
});

test("a request is refused when its page is taken away, which is no failure", async () => {
  const { request, close, failures } = connect();
  const waiting = request("photograph");
  close();
  await assert.rejects(waiting, /was closed/);
  assert.deepEqual(failures, []);
});

test("a page with nothing to do, or one that was taken away, does not time out", () => {
  const [idle, closed] = [connect(), connect()];
  idle.hear({ type: "ready" });
  closed.close();
  for (const { wait, failures } of [idle, closed]) {
    wait(100_000);
    assert.deepEqual(failures, []);
  }
});

test("the first reason for a failure is the one reported", async () => {
  const { request, hear, fail, failures } = connect();
  hear({ type: "ready" });
  const waiting = request("show");
  hear({ type: "failed", reason: "noGpu" });
  fail("stopped");
  assert.deepEqual(failures, [FAILURES.noGpu]);
  await assert.rejects(waiting, { message: FAILURES.noGpu });
});
