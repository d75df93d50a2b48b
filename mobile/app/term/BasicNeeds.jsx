/** Where to turn when the money will not last. Each office decides who qualifies; the app never does. */
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTips } from '../../hooks/tips';
import { TipCard } from '../tips/TipCard';

const TOPICS = ['pantry', 'calfresh', 'emergency_aid', 'short_term_loans'];

export function BasicNeeds() {
  const { tips } = useTips();
  const help = TOPICS.flatMap((topic) => tips.filter((tip) => tip.topic === topic));
  return (
    <Section title="Help on campus">
      <Text size="small" color="muted">
        Lots of students come up short. Your campus’s basic needs or financial aid office can tell
        you what food help and emergency aid are open to you.
      </Text>
      {help.map((tip) => (
        <TipCard key={tip.id} tip={tip} />
      ))}
    </Section>
  );
}
