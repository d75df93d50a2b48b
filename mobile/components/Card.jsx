import { View } from 'react-native';
import { radius } from '../constants/theme';
import { useColor, useColors } from '../hooks/theme';
import { Tap } from './Tap';

/** A card: outlined, or filled with a `color`. With `onPress` the whole card is a button. */
export function Card({ color, gap = 8, style, ...props }) {
  const backgroundColor = useColor(color);
  const { line } = useColors();
  const Frame = props.onPress ? Tap : View;
  const paint = color ? { backgroundColor } : { borderWidth: 1, borderColor: line };
  return (
    <Frame style={[{ borderRadius: radius.card, padding: 16, gap }, paint, style]} {...props} />
  );
}
