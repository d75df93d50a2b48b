/** "Twelve fifty" is $12.50 for lunch and $1,250 for rent. What was bought decides. */
import { categoryOfChain, categoryOfItem } from '../../capture/category.js';
import { NAMED } from './prices.js';
import { anywhere, has } from './spans.js';

/** `[goods, cents]`: the least that such goods could plausibly cost. */
const FLOORS = [
  [anywhere`rent|tuition|apartments|landlord`, 100_00],
  [
    anywhere`(?:laptop|macbook|ipad|iphone|flights?|plane tickets?|airfare|deposit)(?! (?:case|charger|stand|sleeve|stickers?))`,
    30_00,
  ],
  [
    anywhere`textbooks?|airpods|hotel|airbnb|insurance|permit|dues|dentist|tires|repair|bill|utilities|concert|festival
      |shoes|sneakers|boots|jacket|calculator|headphones|monitor|mattress|(?:bike|desk)(?! (?:lock|lights?|lamp|tube|pump|ride|rental|share))`,
    8_00,
  ],
  [anywhere`groceries|clothes|dinner`, 3_00],
];

const EVERYDAY = new Set(['food', 'drink']);
const FOR_A_CROWD = anywhere`party|club|catering|catered|team|everyone|group|event`;

/** Gives each price that can be read two ways the reading that fits the purchase. */
export function settleScale(words, prices, { merchant, items }) {
  const said = words.map(({ key }) => ({ key }));
  const [, floor = 0] = FLOORS.find(([goods]) => has(said, goods)) ?? [];
  const isEveryday =
    !has(said, FOR_A_CROWD) &&
    (items.length > 0
      ? items.every(({ name, qty }) => qty < 5 && EVERYDAY.has(categoryOfItem(name)))
      : EVERYDAY.has(categoryOfChain(merchant?.name ?? '')));

  return prices.map((price) => {
    // A written "$550" stands, unless it is for something like one latte.
    const isWritten = price.sureness === NAMED && words[price.from].key === '$';
    const isWhole =
      price.orCents && (price.cents < floor || (isWritten && !(isEveryday && price.cents >= 2_00)));
    return isWhole ? { ...price, cents: price.orCents, orCents: price.cents } : price;
  });
}
