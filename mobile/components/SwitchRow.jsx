import { Switch } from 'react-native';
import { useColors } from '../hooks/theme';
import { ListRow } from './ListRow';

/** A row with an on/off switch. */
export function SwitchRow({ value, onChange, disabled, ...row }) {
  const colors = useColors();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={row.title}
          value={value}
          disabled={disabled}
          trackColor={{ true: colors.leaf, false: colors.placeholder }}
          thumbColor={colors.switchThumb}
          activeThumbColor={colors.switchThumb}
          onValueChange={onChange}
        />
      }
    />
  );
}
