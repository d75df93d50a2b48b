import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useColor } from '../hooks/theme';

/** An Ionicon. It is decoration: whatever holds it carries the label. */
export const Icon = ({ name, size = 20, color = 'ink' }) => (
  <Ionicons aria-hidden name={name} size={size} color={useColor(color)} />
);

/** An icon on a disc. */
export function IconDisc({ name, color, background = 'raised', size = 38 }) {
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: useColor(background),
  };
  return (
    <View style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} color={color} size={Math.round(size / 2)} />
    </View>
  );
}
