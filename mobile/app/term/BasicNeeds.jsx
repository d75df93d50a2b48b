/** Where to turn when the money will not last. Each office decides who qualifies; the app never does. */
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTips } from '../../hooks/tips';
import { TipCard } from '../tips/TipCard';

const TOPICS = ['pantry', 'calfresh', 'emergency_aid'];

export function BasicNeeds() {
  const { tips } = useTips();
  const help = TOPICS.flatMap((topic) => tips.filter((tip) => tip.topic === topic));
  return (
    <Section title="Help on campus">
      <Text size="small" color="muted">
        {help.length > 0
          ? 'Lots of students come up short. These offices can tell you what is open to you.'
          : 'Lots of students come up short. Ask your financial aid office about a food pantry, food benefits and emergency aid.'}
      </Text>
      {help.map((tip) => (
        <TipCard key={tip.id} tip={tip} />
      ))}
    </Section>
  );
}
