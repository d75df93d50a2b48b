/** The Ionicons name of each category. */
export const CATEGORY_ICONS = {
  food: 'fast-food',
  drink: 'cafe',
  groceries: 'basket',
  transportation: 'bus',
  entertainment: 'film',
  shopping: 'bag-handle',
  housing: 'home',
  education: 'school',
  health: 'medkit',
  other: 'pricetag',
  income: 'cash',
  transfer: 'swap-horizontal',
};
