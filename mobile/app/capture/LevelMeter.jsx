/** The last two seconds of sound, as bars that slide to the left. */
import { View } from 'react-native';
import { Row } from '../../components/Layout';
import { radius } from '../../constants/theme';

const BARS = 25;
const BAR_WIDTH = 5;
const HEIGHT = 56;
const FLOOR_DB = -55;

const heightOf = (level = FLOOR_DB) =>
  Math.max(BAR_WIDTH, Math.min(1, 1 - level / FLOOR_DB) * HEIGHT);

export const LevelMeter = ({ levels, color }) => (
  <Row accessible role="img" aria-label="Sound level" gap={4} style={{ height: HEIGHT }}>
    {Array.from({ length: BARS }, (_, bar) => (
      <View
        key={bar}
        style={{
          width: BAR_WIDTH,
          height: heightOf(levels.at(bar - BARS)),
          borderRadius: radius.pill,
          backgroundColor: color,
        }}
      />
    ))}
  </Row>
);
