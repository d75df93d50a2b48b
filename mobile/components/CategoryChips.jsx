import { CATEGORIES } from '@quarterjar/rules/categories';
import { capitalize } from '@quarterjar/rules/text';
import { useState } from 'react';
import { CATEGORY_ICONS } from '../constants/icons';
import { useColors } from '../hooks/theme';
import { Chip, Chips } from './Chip';

const SHOWN_AT_FIRST = 6;

/** A choice of category: the first few and the chosen one, with "More" for the rest. */
export function CategoryChips({ categories = CATEGORIES, value, onChange }) {
  const colors = useColors();
  const [expanded, setExpanded] = useState(categories.length <= SHOWN_AT_FIRST + 1);
  const shown = categories.filter(
    (category, index) => expanded || index < SHOWN_AT_FIRST || category === value,
  );

  return (
    <Chips role="radiogroup" aria-label="Category">
      {shown.map((category) => (
        <Chip
          key={category}
          role="radio"
          aria-checked={category === value}
          selected={category === value}
          title={capitalize(category)}
          icon={CATEGORY_ICONS[category]}
          tint={colors.category[category]}
          onPress={() => onChange(category)}
        />
      ))}
      {!expanded && <Chip title="More" label="More categories" onPress={() => setExpanded(true)} />}
    </Chips>
  );
}
