/** The three arrangements that screens are made of. */
import { View } from 'react-native';
import { COLUMN_WIDTH } from '../constants/theme';

/** Children one above another. `grow` takes the free space of a row. */
export const Stack = ({ gap = 12, grow, style, ...props }) => (
  <View style={[{ gap }, grow && { flex: 1 }, style]} {...props} />
);

/** Children side by side. `spread` pushes them to the edges. */
export const Row = ({ gap = 8, align = 'center', wrap, spread, style, ...props }) => (
  <View
    style={[
      { flexDirection: 'row', alignItems: align, gap },
      wrap && { flexWrap: 'wrap' },
      spread && { justifyContent: 'space-between' },
      style,
    ]}
    {...props}
  />
);

/** Fills a phone, and is a centred phone-width column in a desktop browser. */
export const Column = ({ style, ...props }) => (
  <View
    style={[{ flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' }, style]}
    {...props}
  />
);
