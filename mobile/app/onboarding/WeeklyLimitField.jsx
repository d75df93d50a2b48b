import { Chip, Chips } from '../../components/Chip';
import { DollarsField } from '../../components/Field';

const COMMON_LIMITS = ['75', '100', '150', '200'];

/** The field of a form from `useWeeklyLimitForm`. */
export const WeeklyLimitField = ({ form }) => (
  <>
    <DollarsField
      big
      autoFocus
      form={form}
      name="weekly_limit_cents"
      label="Weekly limit"
      inputMode="numeric"
      placeholder="0"
      onSubmitEditing={form.submit}
    />
    <Chips>
      {COMMON_LIMITS.map((dollars) => (
        <Chip
          key={dollars}
          title={`$${dollars}`}
          onPress={() => form.fill({ weekly_limit_cents: dollars })}
        />
      ))}
    </Chips>
  </>
);
