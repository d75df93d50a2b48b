/**
 * Finds the amount in a row. OCR misreads print in a few known ways, so an amount has several
 * `readings`: `{cents, cost}`, where a higher cost needs more support from the receipt's arithmetic.
 */

const LETTER_DIGITS = {
  O: 0,
  o: 0,
  D: 0,
  Q: 0,
  U: 0,
  I: 1,
  l: 1,
  i: 1,
  Z: 2,
  S: 5,
  s: 5,
  G: 6,
  B: 8,
};
const DIGIT = `[\\d${Object.keys(LETTER_DIGITS).join('')}]`;
const SIGN_LOOKALIKE = /^[3589]/;
/** For each digit, those that it may really be. */
const LOOKALIKES = ['869', '74', '7', '859', '1', '638', '580', '12', '03569', '8053'];

/** What may follow a price: a minus, a bracket, tax flags such as "T" or "FS", a stray mark. */
const TAIL = String.raw`(?<tail>[ )-]{0,3}(?:USD|[A-Za-z]{1,2}\d?|(?<=\W)\d)?[^\w%]{0,3})$`;

/** From the plainest form to the most damaged. Each has an optional `dollars` and a `fraction`. */
const FORMS = [
  [0, String.raw`(?<!\d${DIGIT}?)(?<dollars>\d{1,2},\d{3}|\d{0,5}) ?[.,] ?(?<fraction>\d\d)`],
  [
    0.2,
    String.raw`(?<dollars>(?:\d|(?<![a-zA-Z])${DIGIT})${DIGIT}{0,3}) ?[.,]+ ?(?<fraction>${DIGIT}{2})`,
  ],
  // A price followed by a department code: "$3.99 102".
  [0.3, String.raw`\$(?<dollars>\d{1,4})\.(?<fraction>\d\d) ?\d{2,3}`],
  [
    0.6,
    String.raw`(?<![\d/:#-])(?<dollars>\d${DIGIT}{0,2})[-: '](?<fraction>\d${DIGIT})(?! ?[AaPp])`,
  ],
  [0.6, String.raw`(?:^|\$)(?<dollars>\d{1,3})(?<fraction>\d\d)`],
  [0.6, String.raw`(?<![\d.,])(?<dollars>\d{1,3})[.,](?<fraction>\d\d)\d`],
  [0.8, String.raw`(?:^|\$)(?<dollars>\d{1,3})(?:[.,](?<fraction>\d?))?`],
].map(([cost, form]) => ({ cost, pattern: new RegExp(form + TAIL) }));

const toDigits = (text) =>
  [...text]
    .map((sign) => LETTER_DIGITS[sign] ?? sign)
    .join('')
    .replace(',', '');

const withOneDigitChanged = (digits) =>
  [...digits].flatMap((digit, at) =>
    [...LOOKALIKES[digit]].map((other) => digits.slice(0, at) + other + digits.slice(at + 1)),
  );

function readingsOf({ dollars, fraction = '' }, before, run, usesDollarSigns) {
  const digits = toDigits(dollars + fraction.padEnd(2, '0'));
  // The first digit may be a misread dollar sign, or the end of a name that runs into the price.
  const mayBeLong = digits.length > 3 && !/\$[ -]*$/.test(before);
  const lacksSign = mayBeLong && usesDollarSigns && SIGN_LOOKALIKE.test(digits);
  const readings = [{ cents: Number(digits), cost: lacksSign ? 0.5 : 0 }];
  if (mayBeLong) readings.push({ cents: Number(digits.slice(1)), cost: lacksSign ? 0 : 1.8 });
  // "17" may be ".17", and "3.9" may have lost its last digit.
  if (fraction === '') readings.push({ cents: Number(dollars), cost: 0.5 });
  if (fraction.length === 1)
    readings.push(...[5, 9].map((last) => ({ cents: Number(digits) + last, cost: 1 })));
  const doubt = (1 - run.confidence) * run.text.length;
  if (doubt > 0.15) {
    const cost = 3.5 - Math.min(doubt, 1);
    readings.push(...withOneDigitChanged(digits).map((other) => ({ cents: Number(other), cost })));
  }
  return readings;
}

function amountIn(row, index, { cost, pattern }, usesDollarSigns) {
  const run = row.runs[index];
  const text = run.text.replace(/(?<![a-z\d])[s§](?=\d+[.,]?\d\d)/i, '$');
  const match = pattern.exec(text);
  if (!match || !/\d/.test(match[0])) return null;

  const { tail } = match.groups;
  const before = text.slice(0, match.index);
  const lead = [...row.runs.slice(0, index).map((each) => each.text), before].join(' ');
  return {
    label: lead.replace(/(?:USD)?[\s$(:=.-]*$/, ''),
    readings: readingsOf(match.groups, lead, run, usesDollarSigns),
    damage: cost,
    hasMinus: /(?<![-\w])-\$? ?$|^\(\$?$/.test(before) || /^ ?-/.test(tail),
    inBrackets: /\S.*\([^)]*$/.test(before) && tail.includes(')'),
    isUnitPrice: /\.\d\d ?\/?ea$/i.test(row.text),
    right: run.right,
  };
}

/** The row's rightmost amount in its plainest form, with the `label` before it. Null if none. */
function findAmount(row, usesDollarSigns) {
  for (const form of FORMS) {
    // A bare number is taken for a price only at the end of a row.
    const first = form.cost > 0.5 ? row.runs.length - 1 : 0;
    for (let index = row.runs.length - 1; index >= first; index -= 1) {
      const amount = amountIn(row, index, form, usesDollarSigns);
      if (amount) return amount;
    }
  }
  return null;
}

export function findAmounts(rows) {
  const priced = rows.filter(({ text }) => /\.\d\d/.test(text));
  const signed = priced.filter(({ text }) => /\$ ?\d*\.\d\d\W*$/.test(text));
  return rows.map((row) =>
    findAmount(row, signed.length >= 4 && signed.length > 0.6 * priced.length),
  );
}
