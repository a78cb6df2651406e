import { followJob } from "../../compute/index.js";
import { pictureOf, SUBJECTS } from "../../imaging/index.js";
import { catchesLight, elementName } from "../../kinds/index.js";
import { say, t } from "../../text/index.js";
import { byId } from "./controls.js";
import { runInSlices } from "./runInSlices.js";

function createChoice(label, onchange) {
  const select = Object.assign(document.createElement("select"), { hidden: true, onchange });
  select.setAttribute("aria-label", label);
  return select;
}

/** @returns {import("./standalone.js").View} what lands on a screen, or what an eye sees */
export function createPictureView(units) {
  const node = byId("picture-view");
  const [canvas, caption] = ["canvas", "p"].map((tag) => document.createElement(tag));
  canvas.setAttribute("role", "img");
  const chosen = {};
  const subjects = createChoice(t("picture:subjects.label"), () =>
    take({ subject: subjects.value }),
  );
  const targets = createChoice(t("picture:targets"), () => take({ targetId: targets.value }));
  subjects.append(...SUBJECTS.map((id) => new Option(t(`picture:subjects.${id}`), id)));

  function draw({ value: picture, isDraft, error }) {
    if (error) throw error;
    const { pixels, hold = chosen.hold, subject = "", targetId } = picture;
    caption.textContent = say(picture.note, units);
    canvas.setAttribute("aria-label", caption.textContent);
    canvas.setAttribute("aria-busy", isDraft);
    canvas.hidden = !pixels;
    chosen.hold = hold;
    targets.value = targetId;
    Object.assign(subjects, { value: subject, hidden: !subject });
    if (!pixels) return;
    const { width, height, data } = pixels;
    Object.assign(canvas, { width, height })
      .getContext("2d")
      .putImageData(new ImageData(data, width, height), 0, 0);
  }
  const follower = followJob(runInSlices({ pictureOf }), "pictureOf", draw, { hasDraft: true });
  const take = (changes) => follower.update({ ...Object.assign(chosen, changes) }, 60);

  function show({ elements }) {
    const all = elements.filter(catchesLight);
    targets.replaceChildren(...all.map((it) => new Option(elementName(it, elements), it.id)));
    targets.hidden = all.length < 2;
    node.append(canvas, caption);
    take({ elements });
  }
  return { node, tools: [targets, subjects], show };
}
