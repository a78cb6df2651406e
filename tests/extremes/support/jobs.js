// What the screens ask of the compute service, and what they make of each result.
import { cellOf, COLUMNS, valueNameOf } from "../../../app/utils/design/cells.js";
import * as lensPlots from "../../../app/utils/design/plots.js";
import { JOBS } from "../../../modules/compute/jobs.js";
import * as drawing from "../../../modules/drawing/index.js";
import { lightBudget, patternToCsv } from "../../../modules/instruments/index.js";
import { takesReadings } from "../../../modules/kinds/index.js";
import { rowsOf, trainOf } from "../../../modules/prescriptions/index.js";
import { needsLight, quantitiesOf } from "../../../modules/quantities/index.js";
import * as results from "../../../modules/results/index.js";
import { asDocument, serializeDocument } from "../../../modules/scheme/index.js";
import { boundsOf, rightAnswer, setupShapes, valuesOf } from "../../../modules/steps/index.js";
import { extremesOf, planSweep, sweepToCsv } from "../../../modules/sweep/index.js";
import * as tasks from "../../../modules/tasks/index.js";
import design from "../../../modules/text/en/design.json" with { type: "json" };
import { addTopics } from "../../../modules/text/index.js";
import { assemble, lightScreens } from "../../../modules/viewer/render/assemble.js";
import { createMaterials } from "../../../modules/viewer/render/materials.js";
import { boardOf, FIGURE, SIZE } from "./board.js";

addTopics({ design });

const MOST_QUANTITIES = 60;
const PLAIN_UNIT = { name: "", size: 1 };

async function* job(name, input) {
  yield;
  const work = JOBS[name](input, () => {});
  const result = work.then ? await work : yield* work;
  yield result;
  return result;
}

const screenOf = ({ elements }) => elements.findLast((it) => it.enabled && takesReadings(it));

const painted = (light) =>
  async function* (scheme) {
    const { frame: view } = yield* boardOf(scheme);
    const overlays = { ...scheme.overlays, light };
    const request = drawing.paintRequestFor({ ...scheme, overlays }, { ...SIZE, view });
    yield* job("paintLight", { ...request, format: undefined, isDraft: true });
  };

/** A search for a goal's solution is the teacher's job. A pupil hands in where the controls stand. */
const answerTo = async (question) =>
  ({
    route: () => ({ poses: [] }),
    reach: () => ({ values: valuesOf(question) }),
  })[question.kind]?.() ?? (await rightAnswer(question));

export const JOB_USERS = {
  async *rays(scheme) {
    const { frame } = yield* boardOf(scheme);
    const { count } = yield* job("trace", scheme);
    yield* job("rayShapes", { ...scheme, count, frame });
  },

  async *"light of a drag"(scheme) {
    const { frame } = yield* boardOf(scheme);
    const { id, x = 0, y = 0 } = scheme.elements[0] ?? {};
    const wording = { selection: [id], handles: "all", corners: {}, wavelengthLabels: true };
    const wanted = { frame, hasRays: true, magnified: [x, y], wording };
    yield* job("stepLight", { ...scheme, device: "browser", wanted });
  },

  async *preview(scheme) {
    const budget = drawing.draftBudget(scheme.elements, "browser");
    yield* job("drawScheme", { scheme, ...SIZE, budget, palette: "light", labels: false });
  },

  async *readings({ elements }) {
    yield* job("readScreens", { elements, isDraft: true });
    const measured = yield* job("measure", { elements });
    const { spectrum = [] } = measured.hits.at(-1) ?? {};
    yield [lightBudget(measured), spectrum.length > 0 && drawing.spectrumPlot(spectrum, FIGURE)];
  },

  async *profile({ elements }) {
    const screen = screenOf({ elements });
    if (!screen) return;
    const { pattern } =
      (yield* job("profile", { elements, elementId: screen.id, isDraft: true })) ?? {};
    if (pattern) yield [drawing.profilePlot(pattern, FIGURE), patternToCsv(pattern, elements)];
    yield* job("bestFocus", { elements, screen });
  },

  async *"lens report"({ elements }) {
    const report = yield* job("lensReport", { elements });
    if (!report.problem && !report.isAfocal) yield drawing.aberrationPlot(report, FIGURE);
  },

  async *quantities({ elements }) {
    const all = quantitiesOf(elements).filter(
      (quantity) => !needsLight(quantity) || quantity[1] === screenOf({ elements }).id,
    );
    const formulas = all.filter((_, i) => i % Math.ceil(all.length / MOST_QUANTITIES) === 0);
    yield* job("quantities", { formulas, layouts: [elements], isDraft: true });
  },

  async *table(scheme) {
    const table = results.readyTable(scheme);
    const { formulas, options, rowOf } = results.readingFor(table, scheme);
    const layouts = [scheme.elements];
    const [values] = yield* job("quantities", { formulas, layouts, ...options, isDraft: true });
    if (table.columns.length === 0) return;
    const recorded = results.withRow(table, rowOf(values), scheme);
    const plot = results.plotOf(recorded, results.headingsOf(table.columns, scheme));
    const graph = results.graphOf(plot);
    yield [recorded, plot, graph, drawing.scatterPlot(graph, FIGURE)];
    yield results.resultsToCsv({ ...scheme, results: recorded });
  },

  async *sweep({ elements, annotations }) {
    const choices = { ...(yield* job("firstSweep", { elements })), steps: 2, annotations };
    const plan = planSweep(elements, choices);
    if (!plan?.hasRange) return;
    const { points } = yield* job("sweep", { elements, choices });
    const curve = { points, title: "", valueUnit: PLAIN_UNIT, readingUnit: PLAIN_UNIT };
    yield [sweepToCsv(plan, points), extremesOf(points) && drawing.sweepPlot(curve, FIGURE)];
  },

  glow: painted("glow"),
  waves: painted("waves"),

  async *picture({ elements }) {
    const request = { elements, isDraft: true, size: 32, subject: "letter" };
    const { hold } = yield* job("picture", request);
    if (hold) yield* job("picture", { ...request, hold, loupe: { x: 0, y: 1, width: 0.01 } });
  },

  *"3D"(scheme) {
    const materials = createMaterials();
    const { plan, elements, light } = yield* assemble(scheme, {}, materials);
    yield* lightScreens({ plan, elements }, materials);
    const coordinates = [];
    for (const group of [elements, light])
      group.traverse(({ geometry }) => coordinates.push(geometry?.attributes.position.array));
    yield coordinates;
  },

  async *"exported picture"(scheme) {
    yield* job("exportBoard", { scheme, size: { width: 120, height: 90 } });
  },

  async *worksheet(scheme) {
    yield* job("printableWorksheet", { scheme, pageIds: ["question", "answer"] });
  },

  async *"lens design"({ elements }) {
    const train = trainOf(elements);
    const cellsOf = (row) => COLUMNS.map((column) => cellOf(row, valueNameOf(row, column)));
    yield train && [train, rowsOf(train, elements).map(cellsOf)];
    const judgement = yield* job("judgeLens", { elements });
    if (judgement.problem) return;
    const { spotsPlot, mtfPlot, distortionPlot, curvaturePlot } = lensPlots;
    const ofField = judgement.curves.length > 1 ? [distortionPlot, curvaturePlot] : [];
    yield [spotsPlot, mtfPlot, ...ofField].map((plot) => plot({ judgement, place: 0 }, FIGURE));
  },

  async *improve({ elements, upright: variesAll }) {
    const varied = variesAll ? { conics: true, gaps: true, thicknesses: true } : {};
    yield* job("improveLens", { elements, goal: { varied } });
  },

  async *task(scheme) {
    let plan = yield* job("planTask", { scheme });
    const varied = scheme.upright && plan.offers.varied?.[0]?.id;
    if (varied) plan = yield* job("planTask", { scheme, varied });
    const { task, problem } = tasks.composeTask(plan, { id: "task", title: "Task" });
    yield task ?? problem;
    if (!task) return;
    const questions = tasks.questionsOf(task);
    const answers = {};
    for (const question of questions) {
      yield;
      answers[question.id] = await answerTo(question);
      yield;
      if (question.puzzle) continue;
      yield [boundsOf(question), setupShapes(question, question.scheme, FIGURE, String)];
    }
    const text = serializeDocument(
      asDocument("answer", { task: task.id, name: "Ada", variant: 0, answers }),
    );
    const { added } = tasks.sortAnswers(yield* job("findClasswork", [{ text }]), task.id);
    const rows = yield* job("markAnswers", { task, answers: added });
    yield tasks.classToCsv({ task, questions, rows });
    const drawn = questions.findIndex(({ kind }, i) => kind === "draw" && rows[0].marks[i].answer);
    if (drawn < 0) return;
    yield* job("classPicture", {
      question: questions[drawn],
      marks: [rows[0].marks[drawn]],
      ...SIZE,
    });
  },
};
