/** Every colour, typeface and measure of the app. LOOK.md says where each is used. */

/** Each token is `[light, dark]`. */
const TOKENS = {
  page: ['#FFFFFF', '#121413'],
  sheet: ['#FFFFFF', '#1A1D1B'],
  desk: ['#E9EBEE', '#000000'],
  welcome: ['#FFDE1A', '#0B0C0B'],
  welcomeButton: ['#111111', '#F2D21B'],
  scrim: ['#11111177', '#000000AA'],
  sun: ['#FFDE1A', '#F2D21B'],
  onSun: ['#111111', '#111111'],
  aqua: ['#9BE8F0', '#12434A'],
  leaf: ['#2E7D32', '#7BD182'],
  onLeaf: ['#FFFFFF', '#0B240D'],
  link: ['#276E2B', '#8ADB90'],
  amber: ['#D97706', '#F5A93B'],
  amberText: ['#92400E', '#F8C372'],
  red: ['#C62828', '#FF9A91'],
  teal: ['#00838F', '#5FD4E0'],
  ink: ['#111111', '#F3F4F2'],
  muted: ['#555555', '#B8BEB9'],
  placeholder: ['#6B6B6B', '#9CA39D'],
  line: ['#E0E0E0', '#363B37'],
  field: ['#F5F5F5', '#262A27'],
  /** Discs, tags and buttons that sit on a coloured card. */
  raised: ['#FFFFFF', '#121413'],
  switchThumb: ['#FFFFFF', '#F3F4F2'],
  track: ['#1111111A', '#FFFFFF24'],
  ringTrack: ['#E2F8FB', '#2A5F66'],
  cream: ['#FFF4D6', '#3A3012'],
  blush: ['#FDECEA', '#42201D'],
  mist: ['#E3ECFF', '#1C2745'],
  indigo: ['#3949AB', '#A5B1FF'],
};

/** Each category is `[pastel, strong]` in the light, then in the dark. */
const CATEGORY_TOKENS = {
  food: ['#FFF3E0', '#B45309', '#382812', '#F6B26B'],
  drink: ['#F3E5F5', '#7B3FA0', '#31213A', '#D5A6F0'],
  groceries: ['#E8F5E9', '#2E7D32', '#1A301D', '#8ED694'],
  transportation: ['#E3F2FD', '#1565C0', '#162B3F', '#8CC2FA'],
  entertainment: ['#FCE4EC', '#C2185B', '#3B1C28', '#F79AC0'],
  shopping: ['#FFF9D9', '#8A6D00', '#332E10', '#E8D25E'],
  housing: ['#E0F2F1', '#00695C', '#13302D', '#6FD3C4'],
  education: ['#E8EAF6', '#3949AB', '#212543', '#A5B1FF'],
  health: ['#FFEBE6', '#D13A1B', '#3D211A', '#FFA08A'],
  other: ['#F1EEEA', '#6D5F52', '#2C2925', '#CBBDAE'],
  income: ['#EEF8DC', '#4D7C0F', '#253113', '#B7E06B'],
  transfer: ['#ECEFF1', '#546E7A', '#232B2F', '#A9C0CB'],
};

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, convert(value)]));

const palette = (index) => ({
  ...mapValues(TOKENS, (values) => values[index]),
  category: mapValues(CATEGORY_TOKENS, (values) => ({
    pastel: values[index * 2],
    strong: values[index * 2 + 1],
  })),
});

export const palettes = { light: palette(0), dark: palette(1) };

export const fonts = {
  display: 'Poppins_700Bold',
  regular: 'Inter_400Regular',
  bold: 'Inter_600SemiBold',
};

export const type = {
  hero: { fontFamily: fonts.display, fontSize: 36, lineHeight: 48 },
  figure: { fontFamily: fonts.display, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: fonts.display, fontSize: 24, lineHeight: 32 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
};

export const radius = { row: 12, card: 16, input: 20, pill: 999 };

export const PAGE_PADDING = 16;
export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 480;
