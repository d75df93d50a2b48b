/** Prints the bill finder's precision and recall: node test/score/bills.js [histories] */
import { CADENCES } from '@quarterjar/rules/bills/schedule';
import { catalogueHistory } from './bill-histories/catalogue.js';
import { schoolYearHistory } from './bill-histories/school-years.js';
import { judge, score } from './bill-histories/scoring.js';
import { simulatedHistory } from './bill-histories/simulation.js';

const length = Number(process.argv[2] ?? 500);
const percent = (share) => `${(share * 100).toFixed(1)}%`;

function line(judged) {
  const { precision, recall, ...counts } = score(judged);
  return { ...counts, precision: percent(precision), recall: percent(recall) };
}

for (const [title, generate] of [
  ['Catalogue (tuned on)', catalogueHistory],
  ['Simulation (tuned on)', simulatedHistory],
  ['School years (held out)', schoolYearHistory],
]) {
  const judged = Array.from({ length }, (_, seed) => judge(generate(seed))).flat();
  const byCadence = CADENCES.map((cadence) => [
    cadence,
    line(judged.filter((each) => each.cadence === cadence)),
  ]);
  console.log(`${title}, ${length} histories`);
  console.table({ all: line(judged), ...Object.fromEntries(byCadence) });
}
