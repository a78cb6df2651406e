import { sameData } from "../basics/index.js";
import { readQuantities } from "../quantities/index.js";
import { phrase } from "../text/index.js";
import { judge, rightAnswer, wrongAnswers } from "./judge.js";
import { revealedSetup } from "./setup.js";

const finding = (id, values) => phrase(`steps:findings.${id}`, values);

async function untrueOptions(step, rightId, read) {
  const stated = (step.options ?? []).filter(({ holds }) => holds);
  const { elements } = revealedSetup(step).scheme;
  const truths = await read(
    stated.map(({ holds }) => holds),
    elements,
    { before: step.scheme.elements },
  );
  return stated.filter(({ id }, i) => Boolean(truths[i]) !== (id === rightId));
}

/**
 * What the engine finds wrong with a step, as phrases: no right answer, a listed wrong one that
 * passes or gets another's feedback, or a choice whose stated truth is not so.
 */
export async function auditStep(step, { signConvention, read = readQuantities } = {}) {
  const right = await rightAnswer(step, { signConvention, read });
  if (!right || !(await judge(step, right, read)).isRight) return [finding("noSolution")];
  const findings = (await untrueOptions(step, right.choice, read)).map(({ id }) =>
    finding("untrue", { id }),
  );
  for (const { id, answer, say } of await wrongAnswers(step, { signConvention, read })) {
    const verdict = answer && (await judge(step, answer, read));
    if (!verdict) findings.push(finding("impossible", { id }));
    else if (verdict.isRight) findings.push(finding("passes", { id }));
    else if (say && !sameData(verdict.feedback, say)) findings.push(finding("hidden", { id }));
  }
  return findings;
}
