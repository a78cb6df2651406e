// A module is a template of objects. Its values may be `formulas`, and its lists may repeat an item
// with "for", or drop it with "if".
import { isRecord } from "../../basics/index.js";
import { ModuleFormula, plainFunction } from "./formulas.js";
import { listAt, numberAt, unusable } from "./values.js";

const MOST = { steps: 100_000, formulas: 500, depth: 24, variables: 200 };

const COMPARISONS = {
  "==": (a, b) => a === b,
  "!=": (a, b) => a !== b,
  "<=": (a, b) => a <= b,
  ">=": (a, b) => a >= b,
  "<": (a, b) => a < b,
  ">": (a, b) => a > b,
};

/** `expand(object)` gives the plain objects of a module. All of a scene's share one allowance of work. */
export function createExpander(definitions) {
  const compiled = new Map();
  let steps = 0;
  function step(depth, size = 1) {
    if ((steps += size) > MOST.steps || depth > MOST.depth || compiled.size > MOST.formulas) {
      throw unusable("tooDetailed");
    }
  }

  function valueOf(text, scope) {
    if (typeof text !== "string" || scope.size > MOST.variables) throw unusable("module");
    step(0, 1 + (text.length + scope.size) / 20);
    const names = [...scope.keys()];
    const key = `${names} ${text}`;
    if (!compiled.has(key)) compiled.set(key, plainFunction(text, names));
    return compiled.get(key)(...scope.values());
  }

  function holds(condition, scope) {
    if (typeof condition !== "string") return Boolean(condition);
    const isTrue = (text) => {
      const [left, sign, right] = text.split(/([=!<>]=|[<>])/);
      const value = valueOf(left, scope);
      return sign ? COMPARISONS[sign](value, valueOf(right, scope)) : value !== 0;
    };
    return condition.split(/\bor\b/).some((all) => all.split(/\band\b/).every(isTrue));
  }

  /** The name and the values in "i=0:1:N", or in "r = 2*a". */
  function assignmentIn(text, scope) {
    const [, name, values] = (typeof text === "string" && /^\s*(\w+)\s*=(.*)$/.exec(text)) || [];
    if (!name) throw unusable("module");
    return [name, ...values.split(":").map((value) => valueOf(value, scope))];
  }

  function* scopesFor([range, ...others], scope, depth) {
    if (range === undefined) return yield scope;
    const [name, start, stride, end] = assignmentIn(range, scope);
    for (let value = start; stride > 0 ? value <= end : value >= end; value += stride) {
      step(depth, 1 + scope.size / 10);
      yield* scopesFor(others, new Map(scope).set(name, value), depth + 1);
    }
  }

  function filledText(text, scope) {
    const [, ticks, inner] = /^(``?)([^`]*)\1$/.exec(text) ?? [];
    if (ticks) return ticks === "`" ? valueOf(inner, scope) : new ModuleFormula(inner, scope);
    if (text.includes("``")) throw unusable("module");
    step(0, text.length / 20);
    return text.replace(/`([^`]*)`/g, (_, formula) => valueOf(formula, scope));
  }

  function filled(template, scope, depth) {
    step(depth);
    if (typeof template === "string") return filledText(template, scope);
    if (Array.isArray(template)) {
      return template.flatMap((item) =>
        [...scopesFor([item?.for ?? []].flat(), scope, depth)]
          .filter((own) => holds(item?.if ?? true, own))
          .map((own) => filled(item, own, depth + 1)),
      );
    }
    if (!isRecord(template)) return template;
    const entries = Object.entries(template).filter(([key]) => key !== "for" && key !== "if");
    return Object.fromEntries(
      entries.map(([key, value]) => [key, filled(value, scope, depth + 1)]),
    );
  }

  function scopeOf(object, definition) {
    const scope = new Map();
    const listed = (owner, name) => (owner[name] ? listAt(owner, name) : []);
    for (const text of listed(definition, "params")) {
      const name = typeof text === "string" ? text.split("=")[0].trim() : "";
      const [, start, , , usual = start] =
        object.params?.[name] === undefined ? assignmentIn(text, new Map()) : [];
      scope.set(name, numberAt(object.params, name, usual));
    }
    listed(object, "points").forEach((point, i) => {
      for (const axis of ["x", "y"]) scope.set(`${axis}_${i + 1}`, numberAt(point, axis));
    });
    for (const text of listed(definition, "vars")) scope.set(...assignmentIn(text, scope));
    return scope;
  }

  return function expand(object, depth = 0) {
    if (object?.type !== "ModuleObj") return [object];
    const isKnown =
      isRecord(definitions) &&
      typeof object.module === "string" &&
      Object.hasOwn(definitions, object.module);
    const definition = isKnown && definitions[object.module];
    if (!isRecord(definition)) throw unusable("badValue", { name: "module" });
    const objects = filled(listAt(definition, "objs"), scopeOf(object, definition), depth);
    return objects.flatMap((inner) => expand(inner, depth + 1));
  };
}
