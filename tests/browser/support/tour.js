// Walks through every screen, sheet and dialog, in the language that TOUR_LANGUAGE names.
import { addTopics, t as translate } from "../../../modules/text/index.js";
import { readCatalogue } from "../../../scripts/text/catalogues.js";
import { TRIPLET } from "../../importers/support/lenses.js";
import { boardView } from "./board.js";
import { press } from "./editor.js";
import { openPuzzle, puzzleById } from "./puzzles.js";
import { expect } from "./test.js";

export const LANGUAGE = process.env.TOUR_LANGUAGE ?? "en";

for (const { topic, messages } of readCatalogue(LANGUAGE).files)
  addTopics({ [topic]: messages }, LANGUAGE);
const t = (key, values) => translate(key, { ...values, lng: LANGUAGE });

/** What a leg of the tour works with. `visit(name)` is awaited at each stop, and `operate` works a control. */
export function guideFor(page, visit, { site = "./", operate = press } = {}) {
  const find = (role, key, values) =>
    page.getByRole(role, { name: t(key, values), exact: true }).last();
  // A row or a tile is named by its title and its detail together.
  const row = (key) =>
    page
      .getByRole("button")
      .filter({ has: page.getByText(t(key), { exact: true }) })
      .last();
  return {
    page,
    find,
    operate,
    dialog: page.getByRole("dialog"),
    text: (key) => page.getByText(t(key), { exact: true }).filter({ visible: true }),
    open: (address) => page.goto(`${site}?page=${address}`),
    go: (key, values) => operate(find("button", key, values)),
    pick: (role, key) => operate(find(role, key)),
    enter: (key) => operate(row(key)),
    async stop(name, landmark) {
      await expect(landmark.first(), name).toBeVisible({ timeout: 60_000 });
      await visit(name);
    },
  };
}

const drawnIn3D = ({ page, find }) =>
  find("button", "viewer:tools.resetView").or(
    page.getByRole("radio", { name: t("viewer:views.2d"), checked: true }),
  );

async function buildDiagram({ page, find, go, pick }) {
  await boardView(page);
  const presets = { source: "object", lens: "converging-lens", screen: "screen" };
  for (const [kind, preset] of Object.entries(presets)) {
    if (await find("button", "editor:dock.addLabel").isVisible()) await go("editor:dock.addLabel");
    await pick("tab", `kinds:names.${kind}`);
    await go("editor:palette.add", { name: t(`studio:presets.${preset}`) });
  }
}

async function learning(guide) {
  const { page, find, operate, open, go, stop } = guide;
  const title = t("examples:cards.cooke-triplet.title");
  await open("examples");
  await stop("catalog", find("button", "catalog:course.all"));
  await go("catalog:course.all");
  await stop("course", find("radiogroup", "course:list.syllabus"));
  await go("catalog:course.start");
  await stop("lesson", page.getByTestId("step-action"));
  await operate(page.getByTestId("step-action"));
  await stop("feedback", page.getByTestId("outcome"));
  await go("common:share");
  await stop("lesson-share", guide.dialog);
  await go("common:close");
  await go("common:back");
  await guide.enter("shell:titles.practice");
  await stop("practice", page.getByTestId("step-action"));
  await go("common:back");
  await expect(find("radiogroup", "course:list.syllabus")).toBeVisible();
  await go("common:back");
  await find("textbox", "catalog:search.label").fill(title);
  await go("catalog:card", { title, category: t("catalog:categories.lenses") });
  await stop("example", drawnIn3D(guide));
  await open("practice/mirrors/7");
  await guide.pick("radio", "settings:choices.signConvention.cartesian");
  await stop("signs", find("radiogroup", "settings:names.signConvention"));
}

async function building(guide) {
  const { page, find, text, open, go, pick, stop } = guide;
  await open("studio");
  await stop("empty-studio", text("library:empty.title"));
  await go("library:newScheme");
  await stop("empty-editor", text("editor:empty.title"));
  await buildDiagram(guide);
  await stop("diagram", page.getByTestId("picture-inset"));
  await go("picture:open");
  await stop("picture", find("radio", "picture:subjects.moon").locator("canvas"));
  await go("common:close");
  await pick("switch", "editor:dock.measure");
  await stop("measure", find("tablist", "measure:instruments"));
  await pick("tab", "measure:tools.results");
  await go("results:record");
  await stop("results", find("button", "results:deleteRow", { number: 1 }));
  // A desktop has the graph under the table.
  const isInSheet = await find("button", "results:graph.title").isVisible();
  if (isInSheet) await go("results:graph.title");
  await stop("graph", find("radiogroup", "results:graph.axes.x"));
  if (isInSheet) await go("common:close");
  await pick("switch", "editor:dock.measure");
  await pick("radio", "kinds:choices.showLight.glow");
  await stop("glow", page.getByTestId("board-glow"));
  await pick("radio", "kinds:choices.showLight.waves");
  await go("light:waves.pause");
  await stop("waves", page.getByTestId("board-waves"));
  await go("editor:bar.view3D");
  await stop("viewer", drawnIn3D(guide));
  await go("common:back");
  await go("common:save");
  await expect(text("editor:bar.saved")).toBeVisible();
  await go("common:back");
  await stop("studio", text("library:heading"));
}

async function teaching(guide) {
  const { page, find, text, dialog, open, go, enter, stop } = guide;
  await open("studio");
  await go("library:newScheme");
  await buildDiagram(guide);
  await go("common:share");
  await stop("share", dialog);
  await enter("shell:titles.worksheet");
  await stop("worksheet", find("img", "present:worksheet.pages.question"));
  await go("common:back");
  await go("common:share");
  await enter("shell:titles.present");
  await stop("present", find("button", "present:tools.stop"));
  await go("present:tools.stop");
  await go("common:share");
  await enter("shell:titles.newTask");
  await stop("new-task", page.getByRole("checkbox"));
  await go("tasks:setting.try");
  await stop("task", page.getByTestId("step-action"));
  await go("tasks:playing.overview");
  await stop("task-overview", find("button", "tasks:trying.done"));
  await go("tasks:trying.done");
  await go("tasks:setting.confirm");
  await stop("answers", text("tasks:sending.title"));
  await open("tasks");
  await stop("tasks", text("tasks:list.own"));
}

async function designing({ page, find, text, dialog, open, go, pick, stop }) {
  await open("studio");
  await go("library:importJson");
  await stop("import", dialog);
  await find("textbox", "importing:pasteHere").fill(TRIPLET);
  await go("importing:import");
  await boardView(page);
  await stop("import-notes", page.getByRole("note"));
  await pick("switch", "editor:dock.measure");
  await pick("tab", "measure:tools.lens");
  await stop("lens-report", find("tabpanel", "measure:tools.lens"));
  await go("shell:titles.design");
  await stop("lens-design", text("design:report.spots.title"));
  await pick("radio", "design:tabs.prescription");
  await stop("prescription", text("design:table.headings.radiusMm"));
  await pick("radio", "design:tabs.improve");
  await stop("improve", find("button", "design:improve.start"));
}

async function settings({ text, dialog, open, go, enter, stop }) {
  await open("settings");
  await stop("settings", text("settings:names.textScale"));
  await enter("settings:reset.title");
  await stop("dialog", dialog);
  await go("settings:reset.keep");
  await enter("shell:titles.about");
  await stop("about", text("shell:about.rows.onDevice.title"));
}

async function puzzling({ page, find, operate, dialog, open, go, stop }) {
  await open("puzzles");
  await stop("puzzles", find("button", "puzzles:list.play"));
  await go("puzzles:list.play");
  await operate(find("group", "puzzles:route.toolkit").getByRole("button").first());
  await stop("route", find("button", "puzzles:route.takeBack"));
  await go("puzzles:play.hint");
  await stop("hints", dialog);

  await openPuzzle(page, puzzleById("glancing-blow"));
  await page.keyboard.press("Shift+ArrowUp");
  await stop("prediction", find("button", "puzzles:prediction.reveal"));
  await go("puzzles:prediction.reveal");
  await stop("verdict", find("button", "puzzles:verdict.retry"));
}

/** Each starts from a fresh install, and takes a guide. */
export const LEGS = { learning, building, teaching, designing, settings, puzzling };
