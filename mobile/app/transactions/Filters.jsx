import { CATEGORIES, SOURCES } from '@quarterjar/rules/categories';
import { capitalize } from '@quarterjar/rules/text';
import { Chip, Chips } from '../../components/Chip';
import { ChoiceSheet } from '../../components/Choices';
import { CATEGORY_ICONS } from '../../constants/icons';
import { useColors } from '../../hooks/theme';
import { openModal } from '../../stores/modals';

function Filter({ title, everything, values, value, onChoose }) {
  const { category: tints } = useColors();
  const optionOf = (each) => ({
    value: each,
    title: capitalize(each),
    icon: CATEGORY_ICONS[each],
    tint: tints[each],
  });
  const options = [{ value: undefined, title: everything }, ...values.map(optionOf)];
  return (
    <Chip
      title={value ? capitalize(value) : everything}
      tint={tints[value]}
      selected={Boolean(value)}
      trailingIcon="chevron-down"
      onPress={() => openModal(ChoiceSheet, { title, options, value, onChoose })}
    />
  );
}

export const Filters = ({ category, source, onChange }) => (
  <Chips>
    <Filter
      title="Category"
      everything="All categories"
      values={CATEGORIES}
      value={category}
      onChoose={(chosen) => onChange({ category: chosen })}
    />
    <Filter
      title="Source"
      everything="All sources"
      values={SOURCES}
      value={source}
      onChoose={(chosen) => onChange({ source: chosen })}
    />
  </Chips>
);
