/** A student's whole history as CSV, streamed as fast as they read it. */
import { pipeline } from 'node:stream/promises';
import { toCsv } from './csv.js';
import { historyInBooks } from './queries.js';

function ignoreHangUp(error) {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

export const csvExport = {
  routes: [
    {
      route: 'GET /transactions.csv',
      handle:
        (context, { student }) =>
        (response) =>
          pipeline(
            toCsv(historyInBooks(context, student)),
            response.attachment(`quarterjar-${student.today}.csv`),
          ).catch(ignoreHangUp),
    },
  ],
};
