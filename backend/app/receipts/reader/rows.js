/**
 * Joins OCR's runs of text into the receipt's printed rows. Paper curls and photos have perspective,
 * so a row is followed along the slope of the text around it.
 */

/** How far, in line heights, a run may sit above or below the line of its left neighbour. */
const MAX_DRIFT = 0.55;
/** A gap of this many line heights is wide enough to hide a fold in the paper. */
const WIDE_GAP = 4;
/** The steps up or down, in line heights, that such a fold may cause. */
const FOLDS = [0, -0.3, 0.3, -0.6, 0.6];

function measured(run) {
  const [start, end] = [run.middles[0], run.middles.at(-1)];
  const width = run.right - run.left;
  return { ...run, start, end, width, slope: (end - start) / width };
}

/** The slope of the text near a point. Long runs show it best, and near ones matter most. */
function slopeAt(runs, x, y) {
  let [sum, weights] = [0, 0];
  for (const run of runs) {
    const across = Math.max(0, run.left - x, x - run.right) / 3;
    const distance = (across + Math.abs((run.start + run.end) / 2 - y)) / run.height;
    const weight = (run.width / run.height) ** 2 / (2 + distance) ** 3;
    sum += weight * run.slope;
    weights += weight;
  }
  return sum / weights;
}

/** The pairs of runs that could be neighbours in a row, with `gap` and `drift` in line heights. */
const neighbours = (runs) =>
  runs.flatMap((before) =>
    runs.flatMap((after) => {
      const height = (before.height + after.height) / 2;
      const [gap, drop] = [after.left - before.right, after.start - before.end];
      const isBeyond = after.left > before.left && after.right > before.right && gap > -height;
      if (!isBeyond || Math.abs(drop) > height + Math.abs(gap) / 4) return [];
      const slope = slopeAt(runs, before.right + gap / 2, before.end + drop / 2);
      return { before, after, gap: Math.abs(gap) / height, drift: (drop - slope * gap) / height };
    }),
  );

/** Links the likeliest neighbours first, and returns each chain from left to right. */
function chains(runs, pairs, fold) {
  const links = pairs
    .map((pair) => ({ ...pair, drift: pair.drift - fold * Math.min(1, pair.gap / WIDE_GAP) }))
    .filter(({ drift }) => Math.abs(drift) < MAX_DRIFT)
    .sort((a, b) => Math.abs(a.drift) - Math.abs(b.drift) + (a.gap - b.gap) / 10);

  const next = new Map();
  const followers = new Set();
  for (const { before, after } of links) {
    if (next.has(before) || followers.has(after)) continue;
    next.set(before, after);
    followers.add(after);
  }
  const follow = (run) => (run ? [run, ...follow(next.get(run))] : []);
  return runs.filter((run) => !followers.has(run)).map(follow);
}

/**
 * The different ways that the runs can fall into rows, the plainest first. Each is a list, top to
 * bottom, of `{text, runs, height}`.
 */
export function layoutsOf(ocrRuns) {
  const runs = ocrRuns.map(measured);
  const pairs = neighbours(runs);
  const centre = runs.reduce((sum, run) => sum + run.left + run.width / 2, 0) / runs.length;
  const levelOf = ({ left, start }) =>
    start + slopeAt(runs, (left + centre) / 2, start) * (centre - left);
  const levels = new Map(runs.map((run) => [run, levelOf(run)]));

  const layouts = FOLDS.map((fold) =>
    chains(runs, pairs, fold)
      .sort(([a], [b]) => levels.get(a) - levels.get(b))
      .map((chain) => ({
        text: chain.map((run) => run.text).join(' '),
        runs: chain,
        height: Math.max(...chain.map((run) => run.height)),
      })),
  );
  return [...new Map(layouts.map((rows) => [textOf(rows), rows])).values()];
}

export const textOf = (rows) => rows.map((row) => row.text).join('\n');
