/** The merchants that a student has told us where to file, each of which can be forgotten. */
import { compareText } from '@quarterjar/rules/lists';
import { capitalize } from '@quarterjar/rules/text';
import { IconButton } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { CATEGORY_ICONS } from '../../constants/icons';
import { useLedger, useRecords } from '../../hooks/data';
import { useColors } from '../../hooks/theme';
import { toastSuccess } from '../../stores/toast';

export function MerchantRules() {
  const ledger = useLedger();
  const tints = useColors().category;
  const rules = [...useRecords('merchant_rules')].sort((a, b) =>
    compareText(a.merchant_key, b.merchant_key),
  );
  if (rules.length === 0) return null;

  async function forget({ id, merchant }) {
    await ledger.remove('merchant_rules', id, { label: `The rule for ${merchant}` });
    toastSuccess(`Removed the rule for ${merchant}`);
  }

  return (
    <Section title="Your filing rules">
      {rules.map((rule) => (
        <ListRow
          key={rule.id}
          icon={CATEGORY_ICONS[rule.category]}
          tint={tints[rule.category]}
          title={rule.merchant}
          detail={`${rule.for_deposits ? 'Money in goes' : 'Always'} under ${capitalize(rule.category)}`}
          lines={1}
          trailing={
            <IconButton
              icon="trash-outline"
              color="muted"
              label={`Remove the rule for ${rule.merchant}`}
              onPress={() => forget(rule)}
            />
          }
        />
      ))}
    </Section>
  );
}
