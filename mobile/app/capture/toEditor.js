/** The two ways out of a capture screen. Both replace it with the editor. */
import { parseDollars } from '@quarterjar/rules/money';
import { MAX_NOTE_LENGTH } from '@quarterjar/rules/schemas/transactions';
import { swapModal } from '../../stores/modals';
import { Editor } from '../transactions/editor/Editor';

export const enterManually = () => swapModal(Editor);

const centsOf = (dollars) => Math.sign(dollars) * parseDollars(String(Math.abs(dollars))).cents;

/** A draft with no merchant or no amount brings its transcript along, in the note. */
export function openDraft({ amount, transcript, ...fields }, { source, photo }) {
  const draft = {
    ...fields,
    amount_cents: amount && centsOf(amount),
    note: amount && fields.merchant ? '' : transcript.slice(0, MAX_NOTE_LENGTH),
  };
  swapModal(Editor, { draft, source, photo });
}
