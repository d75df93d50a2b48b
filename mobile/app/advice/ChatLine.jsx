/** One line of the chat thread: a message, the advice that it is about, or the typing indicator. */
import { formatMoney } from '@quarterjar/rules/money';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAdviceColor } from './kinds';
import { TypingDots } from './TypingDots';

const Question = ({ text }) => (
  <Card color="leaf" style={[styles.bubble, styles.mine]}>
    <Text selectable color="onLeaf">
      {text}
    </Text>
  </Card>
);

const Reply = ({ text, figures }) => (
  <Stack gap={6}>
    <Card color="field" style={styles.bubble}>
      <Text selectable>{text}</Text>
    </Card>
    {figures.length > 0 && (
      <Stack gap={0} style={styles.figures}>
        {figures.map(({ label, cents }) => (
          <Text key={`${label} ${cents}`} size="caption" color="muted">
            {label}:{' '}
            <Text amount bold size="caption">
              {formatMoney(cents)}
            </Text>
          </Text>
        ))}
      </Stack>
    )}
  </Stack>
);

const Context = (advice) => (
  <Card color={useAdviceColor(advice)} gap={0} style={styles.context}>
    <Text size="caption" color="muted">
      About this advice
    </Text>
    <Text size="small">{advice.title}</Text>
  </Card>
);

const Typing = () => (
  <Card color="field" style={styles.bubble}>
    <TypingDots />
  </Card>
);

const LINES = { user: Question, assistant: Reply, context: Context, typing: Typing };

export function ChatLine({ role, ...line }) {
  const Line = LINES[role];
  return (
    <Stack style={styles.line}>
      <Line {...line} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 5 },
  bubble: { alignSelf: 'flex-start', maxWidth: '86%', paddingVertical: 10, paddingHorizontal: 14 },
  mine: { alignSelf: 'flex-end' },
  figures: { paddingHorizontal: 14 },
  context: { paddingVertical: 12 },
});
