/** Scores the spoken-purchase reader, with no language model, on a folder's spoken-purchases.json. */
import { median } from '@quarterjar/rules/lists';
import { loadPhrases, mark } from '../../backend/test/voice/marking.js';

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Name a folder that holds spoken-purchases.json.');
  process.exit(2);
}

const results = (await loadPhrases(folder)).map((phrase) => {
  const start = performance.now();
  return { phrase, ...mark(phrase), ms: performance.now() - start };
});

for (const { phrase, reading, right } of results) {
  const wrong = Object.keys(right).filter((field) => !right[field]);
  const read = [
    reading.merchant,
    reading.amount_cents,
    reading.date,
    reading.items.map(({ name }) => name),
  ];
  if (wrong.length > 0)
    console.log(`Wrong ${wrong.join(', ')}: ${phrase.text}\n  read as ${JSON.stringify(read)}`);
}

console.log(`\nSpoken purchases: ${results.length}`);
for (const field of ['amounts', 'merchants', 'dates', 'items']) {
  const count = results.filter(({ right }) => right[field]).length;
  console.log(`  ${field.padEnd(17)}${((count / results.length) * 100).toFixed(1)}% (${count})`);
}
const unpriced = results.filter(({ phrase }) => phrase.amount_cents === null);
const invented = unpriced.filter(({ right }) => !right.amounts);
console.log(`  invented amounts ${invented.length} of ${unpriced.length} with none`);
console.log(`  median time      ${median(results.map(({ ms }) => ms)).toFixed(1)} ms`);
