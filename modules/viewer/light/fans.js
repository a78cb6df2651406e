import { headingDeg, turnDeg } from "../../basics/index.js";
import { dimmed } from "../palette.js";
import { groupsOf } from "../plan/rays.js";
import { apparent, colorOf, evenSteps, shareOf, sheetBetween, strokeOf } from "./strokes.js";

// A glow or a fringe pattern is traced as thousands of rays, each too faint to be seen alone.

const GLOW = { lines: 130, level: 0.07, radiusPt: 2.6, escapingStrength: 0.6, mostStrokes: 900 };
const FRINGES = { strength: 0.85, faintest: 0.002, mostSheets: 48, steps: evenSteps(3) };

/** A sample of each glow's rays, drawn from end to end as if they carried all of it. */
function paintGlows(rays, box, paint) {
  const glows = groupsOf(rays, (ray) => ray.source);
  for (const glow of glows) {
    const starts = glow.filter((ray) => ray.fanRoot === ray).sort((a, b) => a.index - b.index);
    const total = shareOf(starts);
    const lines = groupsOf(starts, (ray) => ray.line);
    // This stride does not fall into step with the one that spreads the rays round the circle.
    const isChosen = (line, i) =>
      (i * Math.SQRT2) % 1 < (GLOW.lines * shareOf(line)) / total / Math.sqrt(line.length);
    const partsOf = (line) =>
      line.map((ray) => [ray, (Math.min(line.length, 2) * ray.share) / shareOf(line)]);
    const chosen = new Map(lines.filter(isChosen).flatMap(partsOf));
    const drawn = glow.filter((ray) => chosen.has(ray.fanRoot));
    for (const ray of drawn.slice(0, GLOW.mostStrokes / glows.length)) {
      const level = (GLOW.level * Math.sqrt(total) * ray.share) / ray.fanRoot.share;
      const strength =
        apparent(level) * chosen.get(ray.fanRoot) * (ray.escapes ? GLOW.escapingStrength : 1);
      paint.glow(strokeOf(ray, box, strength), GLOW);
    }
  }
}

/** How far a slit has turned a ray of its fan. */
const bearing = ({ fanRoot }) =>
  turnDeg(headingDeg([0, 0], fanRoot.parent.heading), headingDeg([0, 0], fanRoot.heading));

/** The angle whose light each fan's first rays carry. In the faint outskirts it is far wider. */
function anglesCarried(rays) {
  const roots = rays.filter((ray) => ray.fanRoot === ray).sort((a, b) => bearing(a) - bearing(b));
  const angleOf = (root, i, fan) => {
    const [before, after] = [Math.max(0, i - 1), Math.min(fan.length - 1, i + 1)];
    return [root, (bearing(fan[after]) - bearing(fan[before])) / (after - before) || Infinity];
  };
  return new Map(groupsOf(roots, (root) => root.parent).flatMap((fan) => fan.map(angleOf)));
}

/** The unbroken runs of one fan's rays, in order across it. */
function runsOf(fan) {
  fan.sort((a, b) => bearing(a) - bearing(b));
  const gaps = fan.slice(1).map((ray, i) => bearing(ray) - bearing(fan[i]));
  const runs = [[fan[0]]];
  gaps.forEach((gap, i) => {
    if (gap > 3 * Math.min(gaps[i - 1] ?? Infinity, gaps[i + 1] ?? Infinity)) runs.push([]);
    runs.at(-1).push(fan[i + 1]);
  });
  return runs.filter(({ length }) => length > 2);
}

/** Diffracted light as a sheet, with a bright streak for each fringe. */
function* paintFringes(rays, box, paint) {
  for (const light of groupsOf(rays, (ray) => ray.source)) {
    const angles = anglesCarried(light);
    const densityOf = (ray) => ray.share / angles.get(ray.fanRoot);
    const brightest = light.reduce((a, b) => (densityOf(b) > densityOf(a) ? b : a));
    const levelOf = (ray) => densityOf(ray) / densityOf(brightest);
    const fanOf = ({ fanRoot }) => `${fanRoot.nm} ${fanRoot.launch}`;
    const sheets = groupsOf(
      light.filter((ray) => levelOf(ray) > FRINGES.faintest),
      (ray) => `${ray.route} ${fanOf(ray)}`,
    ).slice(0, FRINGES.mostSheets);
    const crowd = new Set(sheets.map(([ray]) => fanOf(ray))).size ** 0.8;
    const colorAt = (ray) =>
      dimmed(
        colorOf(ray.nm),
        (FRINGES.strength / crowd) * Math.sqrt(brightest.intensity * levelOf(ray)),
      );
    for (const run of sheets.flatMap(runsOf)) {
      paint.haze(sheetBetween(run, box, colorAt, FRINGES.steps));
      yield;
    }
  }
}

export function* paintFans({ rays, box }, paint) {
  const scattered = rays.filter((ray) => ray.fanRoot);
  paintGlows(
    scattered.filter((ray) => ray.isGlow),
    box,
    paint,
  );
  yield* paintFringes(
    scattered.filter((ray) => !ray.isGlow),
    box,
    paint,
  );
}
