import { View } from 'react-native';
import { radius } from '../constants/theme';
import { makeStyles, useColors } from '../hooks/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

/** A pill to tap. When `selected` it takes the `{pastel, strong}` of its `tint`, and a border. */
export function Chip({ title, amount, icon, trailingIcon, tint, selected, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const { pastel, strong } = tint ?? { pastel: colors.cream, strong: colors.ink };
  return (
    <Tap style={styles.target} {...props}>
      <Row
        gap={5}
        style={[styles.chip, selected && { backgroundColor: pastel, borderColor: strong }]}
      >
        {icon && <Icon name={icon} color={strong} size={15} />}
        <Text size="small" lines={1}>
          {title}
        </Text>
        {amount && (
          <Text amount size="small">
            {amount}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} />}
      </Row>
    </Tap>
  );
}

/** Chips that wrap onto as many lines as they need. */
export const Chips = (props) => <Row wrap gap={6} style={{ rowGap: 0 }} {...props} />;

/** A small label of state, such as "Pending upload". */
export function Tag({ title, color }) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Text bold size="tiny" color={color}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { maxWidth: '100%', paddingVertical: 3 },
  chip: {
    minHeight: 38,
    paddingHorizontal: 11,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  tag: {
    alignSelf: 'flex-start',
    marginTop: 3,
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
}));
