/** The ring and the bar. Both are pictures of figures that the screen also gives as text. */
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { radius } from '../constants/theme';
import { useColor, useColors } from '../hooks/theme';

/** The colour of each level of `levelOf`. */
export const LEVEL_COLORS = { ok: 'leaf', near: 'amber', over: 'red' };

const clamp = (fraction) => Math.min(1, Math.max(0, fraction));

/** `fraction` is drawn solid, and `faintFraction` more is drawn faintly after it. */
export function Ring({ size, fraction, faintFraction, color, label, children }) {
  const stroke = useColor(color);
  const { ringTrack } = useColors();
  const strokeWidth = size / 10;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * circle.r;

  const arc = (part, opacity) =>
    part > 0 && (
      <Circle
        {...circle}
        stroke={stroke}
        strokeOpacity={opacity}
        strokeLinecap="round"
        strokeDasharray={[clamp(part) * length, length]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={ringTrack} />
        {faintFraction > 0 && arc(fraction + faintFraction, 0.3)}
        {arc(fraction, 1)}
      </Svg>
      {children}
    </View>
  );
}

export function Bar({ fraction, color }) {
  const fill = { width: `${clamp(fraction) * 100}%`, backgroundColor: useColor(color) };
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: useColors().track }]}>
      <View style={[styles.bar, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  bar: { height: 10, borderRadius: radius.pill, overflow: 'hidden' },
});
