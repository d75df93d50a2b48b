/** What VoiceOver and TalkBack need beyond the ARIA props that a browser reads. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { aStudent, fill, openApp, startPurchase, tap } from './support/app';

const waitForAnnouncement = (message) =>
  waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(message, {
      queue: true,
    }),
  );

test('a field error is announced', async () => {
  await openApp(aStudent());
  await startPurchase({ Amount: '4.505', Merchant: 'Philz' });
  await tap('Save');

  await waitForAnnouncement('Use at most two digits for cents.');
});

test('a failed request is announced', async () => {
  await openApp();
  await tap('Sign in');
  await fill({ 'E-mail': 'sam@ucdavis.edu', Password: 'a wrong password' });
  await tap('Sign in');

  await waitForAnnouncement('That e-mail and password don’t match.');
});

test('a confirmation dialog is announced', async () => {
  await openApp(aStudent());
  await startPurchase({ Amount: '4.50' });
  await tap('Close');

  await waitForAnnouncement('Discard your changes?');
});

test('the escape gesture closes a sheet', async () => {
  await openApp(aStudent());
  await tap('Add a purchase');
  await act(async () => void fireEvent(screen.getByText('Manual'), 'accessibilityEscape'));

  expect(screen.queryByText('Manual')).toBeNull();
});

test('a switch has a native accessibility label', async () => {
  await openApp(aStudent());
  await tap('Settings');

  expect(screen.getByLabelText('Nudges')).toHaveProp('accessibilityLabel', 'Nudges');
});
