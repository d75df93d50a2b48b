import { StyleSheet, View } from 'react-native';

const STEPS = { increment: 1, ArrowRight: 1, decrement: -1, ArrowLeft: -1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * An invisible slider over a chart whose `count` points run across `span`, a `{left, right}`. A
 * finger, a screen reader or the arrow keys choose a point. A touch that becomes a scroll chooses none.
 */
export function Scrubber({ label, span, count, value, text, onChange }) {
  const last = count - 1;
  const choose = (index) => void onChange(Math.max(0, Math.min(last, Math.round(index))));
  const step = (name) => name in STEPS && choose(value + STEPS[name]);
  const touch = ({ nativeEvent: { locationX } }) =>
    choose(((locationX - span.left) / (span.right - span.left)) * last);

  return (
    <View
      accessible
      // On iOS, `role="slider"` does not set the trait that enables swiping up and down.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={value}
      aria-valuetext={text}
      accessibilityActions={ACTIONS}
      style={StyleSheet.absoluteFill}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
      onStartShouldSetResponder={() => Boolean(span)}
      onResponderGrant={touch}
      onResponderMove={touch}
      onResponderTerminate={() => onChange()}
    />
  );
}
