/** Who was paid: the likeliest of the names in a phrase. */
import { capitalize } from '@quarterjar/rules/text';
import { isCorrection } from './corrections.js';
import { isNumber, isPlain } from './grammar.js';
import { namesIn } from './names.js';
import { isJourney, weigh, WEIGHT } from './seller-cues.js';
import { claim, exactly, has, textOf } from './spans.js';

const ONLY_A_CORRECTION = exactly`(?:(?:,|<correction>|it|was|the)(?: |$))+`;

const titled = (text) =>
  text.replace(/(?<!\S)(?!(?:of|and|the|de) )\p{Ll}+(?!\S*\p{Lu})/gu, capitalize);

function formatMerchantName(words, { from, to, known }) {
  if (known) return `${known.name} ${titled(textOf(words, { from: known.to, to }))}`.trim();
  // A trailing number word becomes digits ("Pho 88") unless it is one capitalized digit ("Round One").
  const last = words[to - 1];
  if (isNumber(last) && !(last.proper && last.key < 10)) last.text = last.key;
  return titled(textOf(words, { from, to }));
}

/** Claims the merchant's words. Returns `{name, sure, known}`, or undefined when none was said. */
export function claimMerchant(words, shops) {
  const onJourney = isJourney(words, shops);
  const names = namesIn(words, shops).map((name) => ({
    ...name,
    weight: weigh(words, name, onJourney),
  }));

  let [best] = names.toSorted((a, b) => b.weight - a.weight);
  if (!best?.weight) return undefined;
  const sure = best.weight >= WEIGHT.named;

  for (const name of names.filter((later) => later.from >= best.to && isCorrection(words, later))) {
    const rightAfter = has(words.slice(best.to, name.from), ONLY_A_CORRECTION);
    if (!rightAfter && name.weight < WEIGHT.setApart) continue;
    claim(words, best, 'aside');
    best = name;
  }

  // Any other chain is part of an item's name if a noun follows, as in "a Starbucks gift card".
  for (const shop of shops) {
    if (words[shop.from].role === 'shop' && isPlain(words[shop.to])) claim(words, shop, undefined);
  }
  claim(words, best, 'merchant');
  return { name: formatMerchantName(words, best), sure, known: Boolean(best.known) };
}
