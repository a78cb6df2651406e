import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

const TRIAL = fileURLToPath(new URL("trial.js", import.meta.url));

export const MOST_HEAP_MB = 300;

/**
 * Takes `count` schemes of a `family`, from a `seed` on, through the consumers,
 * in a process whose heap is limited. With `every` at 3, each scheme gets a third of them.
 * @returns {{name: string, id: string, wholeMs: number, stretchMs: number, fault?: string}[]}
 */
export function runTrials(plan) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [`--max-old-space-size=${MOST_HEAP_MB}`, "--expose-gc", TRIAL, JSON.stringify(plan)],
    { encoding: "utf8", maxBuffer: Infinity },
  );
  const lines = stdout.match(/.+/g)?.map((line) => JSON.parse(line)) ?? [];
  const finished = lines.filter((line) => "wholeMs" in line);
  if (status === 0) return finished;
  return [...finished, { ...lines.at(-1), wholeMs: 0, stretchMs: 0, fault: stderr }];
}
