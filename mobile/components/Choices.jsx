/** A list to choose one from. Each option is `{value, title}`, with an optional `icon` and `tint`. */
import { Icon } from './Icon';
import { Stack } from './Layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export const Choices = ({ label, options, value: chosen, onChoose }) => (
  <Stack role="radiogroup" aria-label={label} gap={6}>
    {options.map(({ value, ...row }) => (
      <ListRow
        key={row.title}
        {...row}
        role="radio"
        aria-checked={value === chosen}
        trailing={
          value === chosen ? (
            <Icon name="checkmark-circle" color="leaf" size={24} />
          ) : (
            <Icon name="ellipse-outline" color="placeholder" size={24} />
          )
        }
        onPress={() => onChoose(value)}
      />
    ))}
  </Stack>
);

/** The same as a modal screen, which closes on a choice. */
export function ChoiceSheet({ title, onChoose, close, ...choices }) {
  async function choose(value) {
    await onChoose(value);
    close();
  }

  return (
    <Sheet title={title}>
      <Choices label={title} onChoose={choose} {...choices} />
    </Sheet>
  );
}
