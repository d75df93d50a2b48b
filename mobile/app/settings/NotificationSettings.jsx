import { describeTime } from '@quarterjar/rules/times';
import { Banner } from '../../components/Banner';
import { chooseTime } from '../../components/chooseTime';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useLedger, useProfile } from '../../hooks/data';
import { openSettings } from '../../services/systemSettings';
import { askToNotify, useNotifications } from '../../stores/notifications';
import { toastError } from '../../stores/toast';

const PERMISSION_NOTICES = {
  askable: {
    message: 'Allow notifications to get nudges and reminders.',
    action: 'Allow',
    onAction: askToNotify,
  },
  refused: {
    message: 'Notifications are off, so nudges show only on Home.',
    action: 'Turn on',
    onAction: openSettings,
  },
};

export function NotificationSettings() {
  const ledger = useLedger();
  const { nudges_on: nudgesOn, checkin_time: time } = useProfile();
  const notice = PERMISSION_NOTICES[useNotifications().permission];

  const save = (changes) =>
    ledger
      .updateProfile(changes)
      .then(() => changes.nudges_on !== false && askToNotify())
      .catch(toastError);

  return (
    <Section title="Notifications">
      {notice && <Banner icon="notifications-off" {...notice} />}
      <SwitchRow
        icon="notifications-outline"
        title="Nudges"
        detail="When you go over a budget"
        value={nudgesOn}
        onChange={(on) => save({ nudges_on: on })}
      />
      <ListRow
        icon="alarm-outline"
        title="Check-in time"
        detail={`Every day at ${describeTime(time)}`}
        onPress={() =>
          chooseTime({
            title: 'Check-in time',
            value: time,
            onChoose: (chosen) => save({ checkin_time: chosen }),
          })
        }
      />
    </Section>
  );
}
