import { readScreensInSlices } from "../../instruments/index.js";
import { decodeFragment, findFragment } from "../../scheme/index.js";
import { canShowIn3D, fallbackNote } from "../availability.js";
import { FAILURES } from "../connection.js";
import { boardSvg } from "../pictures.js";
import { createStage } from "../render/stage.js";

const NO_SCHEME =
  "This address has no scheme in it. Copy the embed code from Sundog’s Share sheet.";

const byId = (id) => document.getElementById(id);

function say(id, text) {
  Object.assign(byId(id), { textContent: text, hidden: false });
}

function present(scheme, holder) {
  let stage = null;
  let readings;

  function drawBoard() {
    const { clientWidth: width, clientHeight: height } = byId("board");
    if (width > 0 && height > 0)
      byId("board").innerHTML = boardSvg(scheme, "dark", { width, height, readings });
  }

  function keepReading(slices) {
    const { done, value } = slices.next();
    readings = value;
    if (done) drawBoard();
    else setTimeout(keepReading, 0, slices);
  }

  function choose(view) {
    document.body.dataset.view = view;
    for (const id of ["2d", "3d"]) byId(id).setAttribute("aria-pressed", id === view);
  }

  function keepTo2D(reason) {
    if (reason) say("note", fallbackNote(reason));
    byId("3d").disabled = true;
    choose("2d");
  }

  keepReading(readScreensInSlices(scheme));
  new ResizeObserver(drawBoard).observe(byId("board"));
  for (const id of ["2d", "3d"]) byId(id).onclick = () => choose(id);
  byId("reset").onclick = () => stage.resetView();
  byId("hide").onclick = () => {
    const hidden = byId("hide").getAttribute("aria-pressed") === "false";
    byId("hide").setAttribute("aria-pressed", hidden);
    stage.hideElements({ hidden });
  };

  if (!canShowIn3D(scheme)) return keepTo2D();
  choose("3d");
  try {
    stage = createStage(holder, () => keepTo2D(FAILURES.stopped));
    return stage ? stage.show({ scheme }) : keepTo2D(FAILURES.noGpu);
  } catch (error) {
    keepTo2D(FAILURES.stopped);
    throw error;
  }
}

function read(fragment) {
  try {
    return fragment ? decodeFragment(fragment) : { problem: NO_SCHEME };
  } catch (error) {
    return { problem: error.message };
  }
}

/** The static viewer: shows the scheme in the address's fragment. */
export function showFragment(holder) {
  window.addEventListener("hashchange", () => window.location.reload());
  const { hash } = window.location;
  const fragment = findFragment(hash) ?? hash.slice(1);
  const { scheme, skipped, problem } = read(fragment);
  if (problem) {
    document.body.dataset.view = "problem";
    return say("reason", problem);
  }

  document.title = `${scheme.name} · Sundog`;
  say("name", scheme.name);
  byId("open").href = byId("open").getAttribute("href") + fragment;
  if (skipped > 0) say("note", `Left out: ${skipped} of a kind that this viewer does not know.`);
  return present(scheme, holder);
}
