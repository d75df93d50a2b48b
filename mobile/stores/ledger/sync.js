/** One round of sync: send the time zone, replay the outbox in order, pull what changed. */
import { sameRecord } from './outbox.js';
import { applyChanges, fetchChanges } from './pull.js';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/**
 * Whether our server judged the entry itself. A 401 or 429 is about the sender, and a 4xx without
 * one of our error codes came from something in between, such as a Wi-Fi sign-in page.
 */
const isVerdict = ({ status, code }) =>
  status === 413 || (code && status < 500 && ![401, 429].includes(status));

const troubleOf = ({ status }) => (status === 429 ? 'busy' : status ? 'failing' : 'offline');

export function createSync({ api, state, cache, outbox, timeZone }) {
  /** Entries that the server has taken, which stay stored until their records are cached. */
  let accepted = [];
  let running = null;
  let wanted = false;
  let stopped = false;
  let failures = 0;
  let quietUntil = 0;
  let retryTimer;

  // Only when this phone's zone changes: two devices in two zones would otherwise fight forever.
  async function sendTimeZone() {
    const tz = timeZone();
    const { sentZone, profile } = state.get();
    if (tz === sentZone) return;
    try {
      if (tz !== profile?.tz) await api.patch('/profile', { tz });
    } catch (error) {
      if (!isVerdict(error)) throw error;
    }
    state.set({ sentZone: tz });
  }

  function nextToSend() {
    const entries = state.get().outbox;
    const refused = entries.filter((entry) => entry.refusal);
    return entries.find(
      (entry) => !accepted.includes(entry) && !refused.some((other) => sameRecord(other, entry)),
    );
  }

  async function send(entry) {
    const request = await outbox.requestOf(entry);
    if (!request) return outbox.refuse(entry, 'That photo is no longer on this device.');
    await api.request(request);
    accepted.push(entry);
  }

  async function replay() {
    for (let entry; !stopped && (entry = nextToSend());) {
      try {
        await send(entry);
      } catch (error) {
        // The day's limit on photos must not hold up everything else until tomorrow.
        if (!isVerdict(error) && !(entry.photo && error.code === 'too_often')) throw error;
        if (error.status === 404 && entry.request.method === 'DELETE') accepted.push(entry);
        else if (!stopped) await outbox.refuse(entry, error.message);
      }
    }
  }

  async function pull() {
    const pulled = await fetchChanges(api, state.get().cursor);
    if (stopped) return;

    const { records, profile, snapshots } = state.get();
    state.set({
      records: applyChanges(records, pulled),
      profile:
        JSON.stringify(profile) === JSON.stringify(pulled.profile) ? profile : pulled.profile,
      cursor: pulled.cursor,
      snapshots: snapshots + Number(pulled.reset),
    });
    outbox.hide(accepted);

    cache.noteChanged(
      pulled.changes.map(({ id }) => id),
      pulled,
    );
    try {
      await cache.save(state.get());
      await outbox.unstore(accepted);
      accepted = [];
    } catch {
      // Storage is full. The app works on from memory, and the next pull tries to save again.
    }
  }

  async function round() {
    if (Date.now() < quietUntil) return;
    clearTimeout(retryTimer);
    try {
      // An entry that cannot go out must not keep other devices' changes from coming in.
      await sendTimeZone().then(replay).finally(pull);
      failures = 0;
      state.set({ trouble: null });
    } catch (error) {
      if (stopped) return;
      const backOff = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
      quietUntil = Date.now() + (error.retryAfterMs ?? 0);
      retryTimer = setTimeout(retry, error.retryAfterMs ?? backOff);
      state.set({ trouble: troubleOf(error) });
    }
  }

  function retry() {
    quietUntil = 0;
    sync();
  }

  async function runWhileWanted() {
    do {
      wanted = false;
      await round();
    } while (wanted && !stopped);
    running = null;
  }

  /** Resolves after a round that began later than this call. It never rejects. */
  async function sync() {
    wanted = true;
    if (!stopped) await (running ??= runWhileWanted());
  }

  function stop() {
    stopped = true;
    clearTimeout(retryTimer);
  }

  return { sync, stop };
}
