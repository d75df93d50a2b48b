/** The one editor, for a new entry and for any transaction. */
import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { TextButton } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { FormSheet } from '../../../components/Sheet';
import { useLedgerState } from '../../../hooks/data';
import { useEditor } from '../../../hooks/editor';
import { openModal } from '../../../stores/modals';
import { BankRowOptions } from '../../banks/BankRowOptions';
import { ReceiptPhoto } from '../../capture/ReceiptPhoto';
import { AmountField } from './AmountField';
import { BankFacts } from './BankFacts';
import { CategoryField } from './CategoryField';
import { CountingOptions } from './CountingOptions';
import { ItemsField } from './ItemsField';
import { MerchantField } from './MerchantField';

const SHORT_NOTE_LENGTH = 16;

const NEW_ENTRY_TITLES = {
  spent: 'New purchase',
  refund: 'New refund',
  received: 'Money received',
};

function EntryFields({ editor: { form, latestDay }, blank }) {
  // A note that is already long, such as a transcript, gets room to be read.
  const longNote = form.formState.defaultValues.note.length > SHORT_NOTE_LENGTH;
  const note = (
    <Field
      form={form}
      name="note"
      label="Note"
      placeholder="Optional"
      multiline={longNote}
      grow={!longNote}
    />
  );
  return (
    <>
      <AmountField form={form} autoFocus={blank} />
      <MerchantField form={form} />
      <CategoryField form={form} />
      <Row align="flex-start">
        <DateField grow form={form} name="date" label="Date" max={latestDay} />
        {!longNote && note}
      </Row>
      {longNote && note}
      <ItemsField form={form} />
    </>
  );
}

const BankRowFields = ({ editor: { form, transaction } }) => (
  <>
    <BankFacts transaction={transaction} />
    <CategoryField form={form} />
    <Field form={form} name="note" label="Note" placeholder="Optional" multiline />
  </>
);

function Refusal({ id }) {
  const reason = useLedgerState(
    ({ outbox }) => outbox.find((entry) => entry.id === id && entry.refusal)?.refusal,
  );
  return reason ? <Banner tone="error" message={`Not saved. ${reason}`} /> : null;
}

/** Give it a `transaction` to edit, or a `draft` with its `source` and `photo`, or nothing. */
export function Editor({ transaction, draft, source = 'manual', photo, close }) {
  const editor = useEditor({ transaction, draft, source, onDone: close });
  const direction = useWatch({ control: editor.form.control, name: 'direction' });
  const newEntryTitle = draft ? 'Check and save' : NEW_ENTRY_TITLES[direction];
  const title = transaction ? 'Edit transaction' : newEntryTitle;
  const Fields = editor.fromBank ? BankRowFields : EntryFields;

  return (
    <FormSheet title={title} form={editor.form} unsaved={editor.unsaved || source !== 'manual'}>
      <Refusal id={editor.id} />
      <Fields editor={editor} blank={!transaction && !draft} />
      <BankRowOptions editor={editor} />
      <ReceiptPhoto editor={editor} photo={photo} />
      <CountingOptions editor={editor} />
      {transaction && !editor.fromBank && (
        <TextButton title="Delete" color="red" onPress={editor.remove} />
      )}
    </FormSheet>
  );
}

export const editTransaction = (transaction) => openModal(Editor, { transaction });
