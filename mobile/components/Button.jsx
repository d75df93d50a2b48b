import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, TOUCH_SIZE } from '../constants/theme';
import { useColors } from '../hooks/theme';
import { Icon, IconDisc } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const VARIANTS = {
  primary: { fill: 'leaf', text: 'onLeaf' },
  welcome: { fill: 'welcomeButton', text: 'page' },
  outline: { border: 'ink', text: 'ink' },
  quiet: { fill: 'field', text: 'ink' },
  raised: { fill: 'raised', text: 'ink' },
  danger: { fill: 'red', text: 'page' },
};

/** A pill button. `raised` is for coloured cards; `small` for a button among other content. */
export function Button({
  title,
  variant = 'primary',
  icon,
  small,
  grow,
  busy,
  disabled,
  ...props
}) {
  const colors = useColors();
  const { fill, border = fill, text } = VARIANTS[variant];
  const paint = { backgroundColor: colors[fill], borderColor: colors[border] };
  return (
    <Tap
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.pill, paint, !small && styles.large, grow && styles.grow]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={text} size={18} />
      )}
      <Text bold center size={small ? 'small' : 'body'} color={text}>
        {title}
      </Text>
    </Tap>
  );
}

/** A button that is only words, such as "See all". */
export const TextButton = ({ title, color = 'link', icon, style, ...props }) => (
  <Tap style={[styles.words, style]} {...props}>
    <Text bold size="small" color={color}>
      {title}
    </Text>
    {icon && <Icon name={icon} color={color} size={14} />}
  </Tap>
);

/** A round button that is only an icon, and so must have a `label`. */
export const IconButton = ({ icon, color, background = 'transparent', ...props }) => (
  <Tap {...props}>
    <IconDisc name={icon} color={color} background={background} size={TOUCH_SIZE} />
  </Tap>
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  large: { minHeight: 50 },
  grow: { flexGrow: 1 },
  words: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
