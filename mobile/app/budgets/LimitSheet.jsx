import { FormSheet } from '../../components/Sheet';
import { useWeeklyLimitForm } from '../../hooks/weeklyLimit';
import { askToNotify } from '../../stores/notifications';
import { toastSuccess } from '../../stores/toast';
import { WeeklyLimitField } from '../onboarding/WeeklyLimitField';

export function LimitSheet({ close }) {
  const form = useWeeklyLimitForm(() => {
    toastSuccess('Saved your weekly limit');
    close();
    askToNotify();
  });
  return (
    <FormSheet title="Change your limit" form={form}>
      <WeeklyLimitField form={form} />
    </FormSheet>
  );
}
