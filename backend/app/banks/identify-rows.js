/** Finds the stored row that each of the bank's rows is, so that a purchase keeps its id for life. */
import { pairPostings, pairRelinked } from '../duplicates/matching.js';

/** A Map from incoming row to stored row. Those that are missing from it are new purchases. */
export function identifyRows(incoming, stored) {
  const byExternalId = new Map(stored.map((row) => [row.external_id, row]));
  const identities = new Map();
  const taken = new Set();

  function identify(row, match) {
    if (!match || identities.has(row) || taken.has(match)) return;
    identities.set(row, match);
    taken.add(match);
  }

  function identifyByLikeness(pair, isCandidate, fits) {
    const candidates = stored.filter((row) => !taken.has(row) && isCandidate(row));
    const rows = incoming.filter((row) => !identities.has(row) && fits(row));
    for (const [match, row] of pair(candidates, rows)) identify(row, match);
  }

  for (const row of incoming) identify(row, byExternalId.get(row.external_id));
  for (const row of incoming) {
    const earlier = row.pending_external_id && byExternalId.get(row.pending_external_id);
    if (earlier?.pending) identify(row, earlier);
  }
  identifyByLikeness(
    pairRelinked,
    (row) => !row.external_id,
    () => true,
  );
  identifyByLikeness(
    pairPostings,
    (row) => row.pending && row.gone,
    (row) => !row.pending && !row.pending_external_id,
  );
  return identities;
}
