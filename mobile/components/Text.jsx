import { Text as NativeText } from 'react-native';
import { fonts, type } from '../constants/theme';
import { useColor } from '../hooks/theme';

/**
 * All text. `size` is a step of the type scale and `color` a token. An `amount` has tabular figures
 * and never shrinks; `grow` takes the free space of a row; `lines` truncates.
 */
export function Text({
  size = 'body',
  color = 'ink',
  bold,
  amount,
  center,
  grow,
  lines,
  style,
  ...props
}) {
  const isDisplay = type[size].fontFamily === fonts.display;
  return (
    <NativeText
      numberOfLines={lines}
      maxFontSizeMultiplier={isDisplay ? 1.4 : 2}
      style={[
        type[size],
        { color: useColor(color), flexShrink: amount ? 0 : 1 },
        bold && { fontFamily: fonts.bold },
        amount && { fontVariant: ['tabular-nums'] },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

/** A screen's name. */
export const Title = (props) => <Text role="heading" aria-level={1} size="title" {...props} />;
