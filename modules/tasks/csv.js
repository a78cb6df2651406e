import { unitOf } from "../quantities/index.js";
import { phrase, t, toCsv } from "../text/index.js";
import { variationOf } from "./questions.js";

export const pupilName = ({ name, number }) =>
  number ? t("tasks:class.numbered", { name, number }) : name;

export const letterOf = ({ options }, choice) =>
  "ABCDEF"[options.findIndex(({ id }) => id === choice)];

function columnsOf(question, i) {
  const column = (id, read, unit = "") => ({
    label: phrase(`tasks:csv.${id}`, { number: i + 1 }),
    unit,
    read: ({ marks }) => marks[i] && read(marks[i]),
  });
  const mark = column("mark", ({ isRight }) => Number(isRight));
  const answers = (read, unit) => [
    column("answer", ({ answer }) => answer && read(answer), unit),
    column("truth", ({ truth }) => truth && read(truth), unit),
  ];
  if (question.kind === "choose")
    return [mark, ...answers(({ choice }) => letterOf(question, choice))];
  if (question.kind !== "number") return [mark];
  return [mark, ...answers(({ value }) => value, unitOf(question.value, question.scheme.elements))];
}

/** A line for each PupilRow. */
export function classToCsv({ task, questions, rows }, units) {
  const column = (id, read) => ({ label: phrase(`tasks:csv.${id}`), unit: "", read });
  const { label, unit, values } = variationOf(task) ?? {};
  const columns = [
    column("name", pupilName),
    column("score", ({ score }) => score),
    column("total", () => questions.length),
    ...(values
      ? [
          {
            label: phrase("tasks:csv.given", { label }),
            unit,
            read: ({ variant }) => values[variant],
          },
        ]
      : []),
    ...questions.flatMap(columnsOf),
  ];
  return toCsv(
    columns,
    rows.map((row) => columns.map(({ read }) => read(row) ?? null)),
    units,
  );
}
