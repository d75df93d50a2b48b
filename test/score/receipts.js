/** Scores receipt reading, with no language model, on the photos that a folder's labels.json lists. */
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { median } from '@quarterjar/rules/lists';
import { merchantKey } from '@quarterjar/rules/text';
import { readPicture } from '../../backend/app/receipts/looks.js';
import { pictureToRead } from '../../backend/app/receipts/photos.js';
import { createOcr } from '../../backend/gateways/ocr.js';
import { OCR_MODELS } from '../../dev/ocr-models.js';

const [given = ''] = process.argv.slice(2);
const folder = [path.join(given, 'receipts'), given].find((each) =>
  existsSync(path.join(each, 'labels.json')),
);
if (!folder) {
  console.error('Name a folder that holds labels.json, or receipts/labels.json.');
  process.exit(2);
}

/** "Costco" is right for "Costco Wholesale", and the other way round. */
function isSameMerchant(read, labelled) {
  const [shorter, longer] = [read ?? '', labelled ?? '']
    .map(merchantKey)
    .sort((a, b) => a.length - b.length);
  return shorter === longer || (shorter.length >= 4 && longer.includes(shorter));
}

function mark(reading, label) {
  const purchases = reading.items.filter(({ name }) => !['Tax', 'Tip'].includes(name));
  const extra = purchases.map((item) => item.price_cents);
  const missed = [];
  for (const { price_cents: cents } of label.items) {
    if (extra.includes(cents)) extra.splice(extra.indexOf(cents), 1);
    else missed.push(cents);
  }
  const right = {
    totals: reading.amount_cents === label.total_cents,
    dates: reading.date === label.date,
    merchants: isSameMerchant(reading.merchant, label.merchant),
    'add up': !reading.doubts.includes('items'),
  };
  return { right, extra, missed, matched: label.items.length - missed.length };
}

const ocr = createOcr({ OCR_MODELS, ...process.env });
const today = new Date().toLocaleDateString('en-CA');
const results = [];
for (const label of JSON.parse(await readFile(path.join(folder, 'labels.json')))) {
  const photo = await readFile(path.join(folder, label.file));
  const start = performance.now();
  const reading = await readPicture(ocr, await pictureToRead(photo), { today });
  const result = { seconds: (performance.now() - start) / 1000, ...mark(reading, label) };
  results.push(result);

  const { right, extra, missed } = result;
  const faults = [
    !right.totals && `total ${reading.amount_cents} for ${label.total_cents}`,
    !right.dates && `date ${reading.date} for ${label.date}`,
    !right.merchants && `merchant “${reading.merchant}” for “${label.merchant}”`,
    extra.length + missed.length > 0 && `prices [${extra}] for [${missed}]`,
  ].filter(Boolean);
  if (faults.length > 0) console.log(`${label.file}: ${faults.join('; ')}`);
}
await ocr.close();

const print = (name, figure) => console.log(`  ${name.padEnd(17)}${figure}`);
const sum = (countOf) => results.reduce((total, result) => total + countOf(result), 0);
const matched = sum((result) => result.matched);
const unmatched = sum(({ extra, missed }) => extra.length + missed.length);

console.log(`\nReceipts: ${results.length}`);
for (const field of Object.keys(results[0].right)) {
  const count = sum(({ right }) => Number(right[field]));
  print(field, `${((count / results.length) * 100).toFixed(1)}% (${count})`);
}
print('item-price F1', ((2 * matched) / (2 * matched + unmatched)).toFixed(3));
print('median time', `${median(results.map(({ seconds }) => seconds)).toFixed(2)} s`);
print('peak memory', `${Math.round(process.resourceUsage().maxRSS / 1024)} MB`);
