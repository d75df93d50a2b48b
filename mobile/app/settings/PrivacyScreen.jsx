import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { PRIVACY } from './privacy';

/** It also opens before signing in, so it reads nothing of a student's. */
export const PrivacyScreen = () => (
  <Sheet full title="Privacy">
    <Card color="aqua" gap={2} tabIndex={0}>
      <Text size="title">Your data is never sold.</Text>
      <Text size="small">Quarterjar has no ads, no trackers and no analytics.</Text>
    </Card>
    {Object.entries(PRIVACY).map(([heading, points]) => (
      <Section key={heading} title={heading}>
        <Card gap={14}>
          {Object.entries(points).map(([subject, words]) => (
            <Stack key={subject} gap={2}>
              <Text bold size="small">
                {subject}
              </Text>
              <Text size="small" color="muted">
                {words}
              </Text>
            </Stack>
          ))}
        </Card>
      </Section>
    ))}
  </Sheet>
);
