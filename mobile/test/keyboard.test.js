/** Input focus inside the Modal, which differs from a browser's. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { aStudent, openApp, tap } from './support/app';

/** The label of each input whose `focus` method was called. */
const listFocusedLabels = () =>
  TextInput.prototype.focus.mock.contexts.map((input) => input.props['aria-label']);

async function openEditor() {
  await openApp(aStudent());
  await tap('Add a purchase');
  await tap(/Manual/);
}

test('the return key moves the focus to the next field', async () => {
  await openEditor();
  await act(async () => fireEvent(screen.getByLabelText('Amount'), 'submitEditing'));

  await waitFor(() => expect(listFocusedLabels()).toContain('Merchant'));
});

if (Platform.OS === 'ios') {
  test('autoFocus is cleared after the first focus', async () => {
    await openEditor();
    const amountInput = screen.getByLabelText('Amount');
    expect(amountInput).toHaveProp('autoFocus', true);

    fireEvent(amountInput, 'focus');

    expect(amountInput).toHaveProp('autoFocus', false);
  });
} else {
  test('the first field is focused after mounting, in place of autoFocus', async () => {
    await openEditor();

    expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', false);
    await waitFor(() => expect(listFocusedLabels()).toEqual(['Amount']));
  });
}
