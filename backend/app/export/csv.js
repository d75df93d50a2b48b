/** Writes books as one CSV file that Excel and Sheets open correctly. */
import { plainDollars } from '@quarterjar/rules/money';
import { stringify } from 'csv-stringify/sync';
import { columnsFor } from './columns.js';

const FORMAT = {
  record_delimiter: 'windows',
  // Also quotes a semicolon, on which Excel splits cells in some countries.
  quoted_match: /[\r\n\t;]/,
  escape_formulas: true,
  // Every number is cents. Unlike text, a negative one is not escaped as a formula.
  cast: { number: plainDollars },
};

export async function* toCsv(books) {
  let isFirst = true;
  for await (const book of books) {
    const columns = columnsFor(book);
    // Without the byte order mark, Excel would misread accents.
    if (isFirst) yield stringify([Object.keys(columns)], { ...FORMAT, bom: true });
    isFirst = false;

    const cells = Object.values(columns);
    yield stringify(
      book.transactions.map((row) => cells.map((cell) => cell(row))),
      FORMAT,
    );
  }
}
