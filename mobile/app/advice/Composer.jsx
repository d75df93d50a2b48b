/** The foot of Chat: what stands in the way of sending, suggested questions, and the box. */
import { MAX_QUESTION_LENGTH, QUESTIONS_A_DAY } from '@quarterjar/rules/schemas/advice';
import { Platform, ScrollView } from 'react-native';
import { Banner, ErrorBanner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Input } from '../../components/Field';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { PAGE_PADDING } from '../../constants/theme';
import { useAsk } from '../../hooks/chat';
import { useOnline } from '../../hooks/data';
import { setDraft, useComposer } from '../../stores/chat';

const SUGGESTIONS = [
  'Where can I cut back?',
  'Am I on track?',
  'What do I spend the most on?',
  'How much went on coffee last month?',
  'Will my money last until finals?',
];
const ABOUT_ADVICE = 'What should I do about this?';

/** A browser's text area neither grows by itself nor knows `submitBehavior`. */
const textAreaProps = (draft) => ({ rows: draft.length > 24 ? 3 : 1, blurOnSubmit: true });

const Suggestions = ({ questions, onPick }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={{ marginHorizontal: -PAGE_PADDING }}
    contentContainerStyle={{ paddingHorizontal: PAGE_PADDING, gap: 6 }}
  >
    {questions.map((question) => (
      <Chip key={question} title={question} onPress={() => onPick(question)} />
    ))}
  </ScrollView>
);

export function Composer({ advice, questionsLeft }) {
  const online = useOnline();
  const ask = useAsk(advice);
  const { draft, unanswered, error } = useComposer();
  const canAsk = online && questionsLeft !== 0 && (!unanswered || Boolean(error));
  const canSend = canAsk && draft.trim() !== '';
  const send = () => canSend && ask(draft);

  return (
    <>
      {online ? (
        <ErrorBanner error={error} onRetry={() => ask(unanswered.text)} />
      ) : (
        <Banner icon="cloud-offline" message="You’re offline. Chat needs a connection." />
      )}
      {questionsLeft === 0 && (
        <Banner tone="info" message="That’s all for today. You can ask more tomorrow." />
      )}
      {canAsk && !draft && (
        <Suggestions
          questions={advice ? [ABOUT_ADVICE, ...SUGGESTIONS] : SUGGESTIONS}
          onPick={ask}
        />
      )}
      <Row align="flex-end">
        <Input
          multiline
          label="Message"
          placeholder="Ask about your spending"
          enterKeyHint="send"
          submitBehavior="submit"
          maxLength={MAX_QUESTION_LENGTH}
          style={{ flex: 1, maxHeight: 120 }}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={send}
          {...Platform.select({ web: textAreaProps(draft) })}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          background="leaf"
          color="onLeaf"
          disabled={!canSend}
          onPress={send}
        />
      </Row>
      <Row wrap spread style={{ paddingHorizontal: 4 }}>
        <Text size="tiny" color="muted">
          {questionsLeft === undefined
            ? `Up to ${QUESTIONS_A_DAY} questions a day`
            : `${questionsLeft} of ${QUESTIONS_A_DAY} questions left today`}
        </Text>
        <Text amount size="tiny" color={draft.length < MAX_QUESTION_LENGTH ? 'muted' : 'red'}>
          {draft.length} / {MAX_QUESTION_LENGTH}
        </Text>
      </Row>
    </>
  );
}
