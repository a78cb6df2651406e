import { offersPicture } from "../../instruments/index.js";
import { decodeFragment, encodeFragment, findFragment } from "../../scheme/index.js";
import { phrase, say, t } from "../../text/index.js";
import { canShowIn3D, fallbackNote } from "../availability.js";
import { failureOf } from "../connection.js";
import { readEmbedOptions } from "../embed.js";
import { createBenchView } from "./benchView.js";
import { createBoardView } from "./boardView.js";
import { byId, createButton, write } from "./controls.js";
import { createPictureView } from "./pictureView.js";
import { shareScrolling } from "./shareScrolling.js";

/**
 * One way to look at a scheme.
 * @typedef {object} View
 * @property {HTMLElement} node its part of the stage
 * @property {HTMLElement[]} tools its buttons
 * @property {(scheme: object) => ?Promise} show called each time that it is chosen
 * @property {(event: PointerEvent) => boolean} [takesHold] whether a touch there begins a drag
 */

/** Puts each view's button and tools in the footer, and returns the function that chooses one. */
function createViewSwitch(views, onChosen) {
  const footer = Object.assign(document.querySelector("footer"), { hidden: false });
  byId("views").setAttribute("aria-label", t("viewer:views.label"));
  const entries = Object.entries(views).map(([id, view]) => {
    const textContent = t(`viewer:views.${id}`);
    const button = createButton({ id, textContent, onclick: () => choose(id) });
    const tools = footer.appendChild(document.createElement("div"));
    byId("views").append(button);
    tools.append(...view.tools);
    return { id, view, button, tools };
  });

  function choose(chosen) {
    for (const { id, view, button, tools } of entries) {
      button.setAttribute("aria-pressed", id === chosen);
      view.node.hidden = tools.hidden = id !== chosen;
    }
    write("hint", "");
    return onChosen(views[chosen]);
  }
  return choose;
}

function present({ scheme: original, notes }, fragment, { allowsDragging, ...notation }) {
  const appAddress = byId("open").getAttribute("href");
  const told = notes.map((note) => say(note));
  let scheme = original;
  let view = null;

  function hold(edited) {
    scheme = edited;
    byId("open").href = appAddress + encodeFragment(scheme);
  }

  function keepTo2D(reason) {
    if (reason) write("note", [...told, fallbackNote(failureOf(reason))].join(" "));
    byId("3d").disabled = true;
    choose("2d");
  }

  document.title = t("viewer:page.title", { name: original.name });
  write("name", original.name);
  if (told.length > 0) write("note", told.join(" "));
  write("open", t("viewer:page.open")).href = appAddress + fragment;
  if (window.parent !== window) shareScrolling(byId("stage"), (event) => view.takesHold?.(event));

  const views = {
    "2d": createBoardView(original, { ...notation, allowsDragging }, hold),
    "3d": createBenchView(notation, keepTo2D),
    ...(offersPicture(original.elements) && { picture: createPictureView(notation) }),
  };
  const choose = createViewSwitch(views, (chosen) => (view = chosen).show(scheme));
  const needsBoard = allowsDragging || original.overlays.light !== "rays";
  return canShowIn3D(original) ? choose(needsBoard ? "2d" : "3d") : keepTo2D();
}

function read(fragment) {
  try {
    return fragment ? decodeFragment(fragment) : { problem: phrase("viewer:page.noScheme") };
  } catch (error) {
    if (!error.phrase) throw error;
    return { problem: error.phrase };
  }
}

function refuse(problem) {
  byId("open").hidden = true;
  byId("problem").hidden = false;
  write("trouble", t("viewer:page.cannotShow"));
  write("reason", say(problem));
}

/** The static viewer: shows the scheme in the address's fragment, as its query asks. */
export async function showFragment() {
  window.addEventListener("hashchange", () => window.location.reload());
  const { hash, search } = window.location;
  const fragment = findFragment(hash) ?? hash.slice(1);
  const { problem, ...found } = read(fragment);
  if (problem) refuse(problem);
  else await present(found, fragment, readEmbedOptions(search));
}
