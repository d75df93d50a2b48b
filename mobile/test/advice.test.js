import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { aStudent, closeApp, fill, openApp, openTab, sees, tap, TODAY } from './support/app';
import { server } from './support/server';

async function openChat({ questionsLeft }) {
  server.routes['GET /chat-messages'] = () => ({
    data: [],
    next_cursor: null,
    questions_left: questionsLeft,
  });
  server.routes['POST /ai/chat'] = () => ({
    id: 'reply',
    role: 'assistant',
    text: 'You have $57 left.',
    figures: [{ label: 'Left this week', cents: 57_00 }],
    questions_left: questionsLeft - 1,
  });
  await openApp(aStudent());
  await tap('Chat');
  await sees(`${questionsLeft} of 50 questions left today`);
}

async function submitFromKeyboard(text) {
  await fill({ Message: text });
  await act(async () => fireEvent(screen.getByLabelText('Message'), 'submitEditing'));
}

test('the keyboard’s Send key submits the question', async () => {
  await openChat({ questionsLeft: 50 });
  await submitFromKeyboard('Am I on track?');

  expect(await sees('You have $57 left.')).toBeOnTheScreen();
});

test('a reply is announced to the screen reader', async () => {
  await openChat({ questionsLeft: 50 });
  await submitFromKeyboard('Am I on track?');
  await sees('You have $57 left.');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'You have $57 left.',
    { queue: true },
  );
});

test('Send is disabled once the daily limit is reached', async () => {
  await openChat({ questionsLeft: 1 });
  await submitFromKeyboard('Am I on track?');
  await sees('That’s all for today. You can ask more tomorrow.');
  await fill({ Message: 'One more?' });

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('signing out clears the unsent message', async () => {
  const student = aStudent();
  await openApp(student);
  await tap('Chat');
  await fill({ Message: 'Something private' });
  screen.unmount();
  await closeApp();

  await openApp(student);
  await tap('Chat');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

test('without a language model, Advice has no button that opens Chat', async () => {
  const student = aStudent({ features: { chat: false } });
  student.buy({ amount_cents: 120_00 });
  student.put('recommendations', { topic: 'this_week', subject: 'limit', found_on: TODAY });
  server.routes['GET /recommendations'] = () => ({ data: [], refreshes_left: 3 });
  await openApp(student);
  await openTab('Advice');
  await sees(/^Spending is at \$120 this week/);

  expect(screen.queryAllByRole('button', { name: /Chat|Ask about this/ })).toEqual([]);
});
