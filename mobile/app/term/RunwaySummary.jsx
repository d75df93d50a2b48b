/** The term's one yellow card. */
import { formatDay } from '@quarterjar/rules/days';
import { formatShortMoney } from '@quarterjar/rules/money';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useProfile } from '../../hooks/data';
import { useCalendar } from '../../hooks/term';
import { headlineOf, roughly, termName } from './wording';

const Small = (props) => <Text size="small" color="onSun" {...props} />;

export const SunCard = ({ name, aside, headline, onPress, children }) => (
  <Card color="sun" gap={2} onPress={onPress}>
    <Row spread wrap>
      <Small bold>{name}</Small>
      {aside && <Small size="caption">{aside}</Small>}
    </Row>
    <Row>
      <Text grow size="title" color="onSun">
        {headline}
      </Text>
      {onPress && <Icon name="chevron-forward" color="onSun" size={18} />}
    </Row>
    <Small>{children}</Small>
  </Card>
);

export function RunwaySummary({ runway, onPress }) {
  const limit = formatShortMoney(useProfile().weekly_limit_cents);
  return (
    <SunCard
      name={termName(runway.endsOn, useCalendar())}
      aside={`Ends ${formatDay(runway.endsOn)}`}
      headline={headlineOf(runway)}
      onPress={onPress}
    >
      {runway.status === 'short' ? (
        'What you owe and are saving for comes to more than you’ll have in time.'
      ) : (
        <>
          After bills and goals you can spend{' '}
          <Small bold>{roughly(runway.weeklyCents)} a week</Small>. Your limit is {limit}.
        </>
      )}
    </SunCard>
  );
}
