/** Home's top three recommendations. */
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useAdvice } from '../../hooks/advice';
import { openTab } from '../../services/navigation';
import { KINDS } from './kinds';

const TOP_COUNT = 3;

const openAdvice = () => openTab('Advice');

export function TopAdvice() {
  const top = useAdvice().slice(0, TOP_COUNT);
  if (top.length === 0) return null;

  return (
    <Section title="For you" action="See all" actionLabel="See all advice" onAction={openAdvice}>
      <Card gap={0} style={{ paddingVertical: 4, paddingHorizontal: 14 }}>
        {top.map(({ id, kind, title }) => (
          <Tap key={id} onPress={openAdvice} style={{ paddingVertical: 4 }}>
            <Row gap={10}>
              <Icon name={KINDS[kind].icon} color={KINDS[kind].color} size={18} />
              <Text grow size="small">
                {title}
              </Text>
              <Icon name="chevron-forward" color="muted" size={18} />
            </Row>
          </Tap>
        ))}
      </Card>
    </Section>
  );
}
