import { describeDay } from '@quarterjar/rules/days';
import { useController } from 'react-hook-form';
import { useToday } from '../hooks/today';
import { IconButton } from './Button';
import { DayPicker } from './DayPicker';
import { InputBox, Labelled } from './Field';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A form's day, between `min` and `max`. An `optional` one is null until set, and can be cleared. */
export function DateField({ form, name, label, min, max, optional, grow }) {
  const today = useToday();
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange } = field;
  const text = value ? describeDay(value, today) : optional ? 'Optional' : 'Choose a day';

  return (
    <Labelled label={label} error={fieldState.error?.message} grow={grow}>
      <Row gap={0}>
        <Stack grow>
          <DayPicker
            label={label}
            text={text}
            value={value}
            min={min}
            max={max}
            onChange={onChange}
          >
            {(focused) => (
              <InputBox focused={focused} invalid={fieldState.invalid}>
                <Text lines={1} color={value ? 'ink' : 'placeholder'}>
                  {text}
                </Text>
              </InputBox>
            )}
          </DayPicker>
        </Stack>
        {optional && value ? (
          <IconButton
            icon="close-circle"
            color="muted"
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
    </Labelled>
  );
}
