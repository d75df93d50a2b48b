import { Image } from 'expo-image';
import jar from '../assets/jar.svg';

export const Jar = ({ height }) => (
  <Image
    source={jar}
    accessibilityLabel="A jar of coins"
    contentFit="contain"
    style={{ height, width: (height * 2) / 3, alignSelf: 'center' }}
  />
);
