import { radius } from '../constants/theme';
import { Card } from './Card';
import { Icon, IconDisc } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

const row = { flexDirection: 'row', alignItems: 'center', padding: 12, borderRadius: radius.row };

/**
 * A pastel row: an icon, a title over a `detail` line, then `trailing` (a chevron by default when
 * it can be pressed). `tint` is a `{pastel, strong}` pair; children go under the detail.
 */
export function ListRow({ icon, tint, title, detail, trailing, children, lines, ...props }) {
  return (
    <Card color={tint?.pastel ?? 'field'} gap={12} style={row} {...props}>
      {icon && <IconDisc name={icon} color={tint?.strong} />}
      <Stack grow gap={0}>
        <Text bold lines={lines}>
          {title}
        </Text>
        {detail ? (
          <Text size="caption" color="muted" lines={lines}>
            {detail}
          </Text>
        ) : null}
        {children}
      </Stack>
      {trailing ?? (props.onPress && <Icon name="chevron-forward" color="muted" size={18} />)}
    </Card>
  );
}
