/** The browser's own date input, laid invisibly over the field so that it looks like the phone's. */
import { day } from '@quarterjar/rules/schemas/fields';
import { useState } from 'react';
import { View } from 'react-native';
import { useScheme } from '../hooks/theme';

const cover = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};
const realDay = day();

export function DayPicker({ label, value, min, max, onChange, children }) {
  // While a year is being typed it passes through 0002 and 0020, which the form must not see.
  const [typing, setTyping] = useState(null);

  function type({ target }) {
    setTyping(target.value);
    if (realDay.safeParse(target.value).success) onChange(target.value);
  }

  return (
    <View>
      <View aria-hidden>{children(typing !== null)}</View>
      <input
        type="date"
        aria-label={label}
        value={typing ?? value ?? ''}
        min={min}
        max={max}
        style={{ ...cover, colorScheme: useScheme() }}
        onClick={({ target }) => target.showPicker()}
        onFocus={({ target }) => setTyping(target.value)}
        onBlur={() => setTyping(null)}
        onChange={type}
      />
    </View>
  );
}
