import { radius } from '../constants/theme';
import { makeStyles } from '../hooks/theme';
import { Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

/** A choice among a few `options`, each `{value, title}`. */
export function Segmented({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap={0} align="stretch" style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            style={[styles.segment, chosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            <Text center size="small" bold={chosen} color={chosen ? 'onSun' : 'ink'}>
              {option.title}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.field },
  segment: { flex: 1, borderRadius: radius.pill, borderWidth: 3, borderColor: colors.field },
  chosen: { backgroundColor: colors.sun },
}));
