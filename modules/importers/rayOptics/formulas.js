// A scene's formulas, in LaTeX or in plain form. They are parsed into a tree of arithmetic, and every
// name is checked against a list first, so none can reach anything but numbers.
import evaluatexModule from "evaluatex/dist/evaluatex.js";

import { shortened } from "../../scheme/index.js";
import { unusable } from "./values.js";

// Node hands over a CommonJS module whole, and a bundler its default.
const evaluatex = evaluatexModule.default ?? evaluatexModule;

const MOST = { letters: 1000, depth: 30 };

// prettier-ignore
const FUNCTIONS = new Set([
  "abs", "acos", "acosh", "asin", "asinh", "atan", "atan2", "atanh", "ceil", "cos", "cosh", "cot", "csc",
  "exp", "floor", "frac", "log", "max", "min", "round", "sec", "sign", "sin", "sinh", "sqrt", "tan", "tanh",
  "trunc",
]);
const SPELLINGS = new Map([["ln", "log"], ["sgn", "sign"], ["fix", "trunc"], ["PI", "pi"]]); // prettier-ignore
const CONSTANTS = { pi: Math.PI, e: Math.E };

const TOKEN = /(\d+\.?\d*|\.\d+)(?:e([+-]?\d+))?|([A-Za-z_]\w*)|\S/g;

const usualName = (word) => SPELLINGS.get(word) ?? word.replace(/^arc/, "a");

function fromLatex(latex) {
  const isWord = (word) => FUNCTIONS.has(usualName(word)) || usualName(word) === "pi";
  return latex
    .replace(/\\left\|/g, "\\abs(")
    .replace(/\\right\|/g, ")")
    .replace(/\\(?:left|right|[ ,;:!])|~/g, " ")
    .replace(/\\(?:cdot|times)/g, "*")
    .replace(/\\(?:operatorname|mathrm)\{(\w+)\}/g, "\\$1")
    .replace(/\\((?:sin|cos|tan)h?)\^\{-1\}/g, "\\a$1")
    .replace(/\^\s*([A-Za-z\d])/g, "^($1)")
    .replace(/\}\s*\{/g, ",")
    .replace(/[{[]/g, "(")
    .replace(/[}\]]/g, ")")
    .replace(
      /(\\?)([A-Za-z]+)/g,
      (_, slash, word) => ` ${slash || isWord(word) ? word : [...word].join(" ")} `,
    );
}

/** The formula with each variable renamed by its place, or null if it holds anything unknown. */
function checked(text, variables) {
  const open = [];
  let last = "";
  const words = Array.from(text.matchAll(TOKEN), ([token, digits, exponent, name]) => {
    const isCall = FUNCTIONS.has(last);
    last = name && !variables.includes(name) ? usualName(name) : token;
    if (digits)
      return `(0${digits.replace(/\.$/, "")}*10^(${Number(exponent ?? 0)}))`.replace("*10^(0)", "");
    if (variables.includes(name)) return `v${variables.indexOf(name)}`;
    if (name) return FUNCTIONS.has(last) || Object.hasOwn(CONSTANTS, last) ? last : null;
    if (token === "(") return open.push(isCall) > MOST.depth ? null : token;
    if (token === ")") return open.pop() === undefined ? null : token;
    return "+-*/^".includes(token) || (token === "," && open.at(-1)) ? token : null;
  });
  return words.includes(null) || open.length > 0 ? null : words.join(" ");
}

function compile(text, variables, shown) {
  const unreadable = () => unusable("formula", { formula: shortened(shown) });
  const safe = text.length <= 3 * MOST.letters && checked(text, variables);
  if (!safe) throw unreadable();
  let evaluate;
  try {
    evaluate = evaluatex(safe, CONSTANTS);
  } catch {
    throw unreadable();
  }
  const scope = {};
  return (...values) => {
    if (!values.every(Number.isFinite)) return NaN;
    values.forEach((value, i) => (scope[`v${i}`] = value));
    return evaluate(scope);
  };
}

/** A plain formula as a function of the values of its variables, in their order. */
export const plainFunction = (text, variables) => compile(text, variables, text);

/** A formula that a module has written, with the values that the module knows. */
export class ModuleFormula {
  constructor(text, scope) {
    Object.assign(this, { text, scope });
  }
}

/** The same for an object's formula, which is LaTeX or a ModuleFormula. */
export function functionOf(formula, variables) {
  if (formula instanceof ModuleFormula) {
    const own = plainFunction(formula.text, [...variables, ...formula.scope.keys()]);
    const known = [...formula.scope.values()];
    return (...values) => own(...values, ...known);
  }
  const latex = typeof formula === "object" ? "" : String(formula);
  return compile(latex.length > MOST.letters ? "" : fromLatex(latex), variables, latex);
}
