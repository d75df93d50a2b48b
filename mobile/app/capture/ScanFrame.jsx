/** Overlays corner guides and a caption on its children: the camera preview or a photo. */
import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { Text } from '../../components/Text';
import { PAGE_PADDING, radius } from '../../constants/theme';
import { makeStyles } from '../../hooks/theme';

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];
const SCAN_LINE_DURATION_MS = 1400;

/** The progress indicator: a line that loops from the top of the frame down to `height`. */
function ScanLine({ height }) {
  const styles = useStyles();
  const [translateY] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const config = {
      toValue: height,
      duration: SCAN_LINE_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    };
    const loop = Animated.loop(Animated.timing(translateY, config));
    loop.start();
    return () => loop.stop();
  }, [translateY, height]);
  return <Animated.View style={[styles.line, { transform: [{ translateY }] }]} />;
}

export function ScanFrame({ caption, isScanning, children }) {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.container}>
      {children}
      <View
        style={styles.frame}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {CORNERS.map((position, index) => (
          <View
            key={index}
            style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]}
          />
        ))}
        {isScanning && <ScanLine height={height} />}
      </View>
      <View style={styles.caption}>
        <Text bold center size="small" role="status">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  container: {
    flex: 1,
    gap: 12,
    marginHorizontal: PAGE_PADDING,
    marginVertical: 6,
    padding: 16,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.onSun,
  },
  frame: { flex: 1 },
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.row,
    borderColor: colors.sun,
  },
  line: { height: 3, marginHorizontal: 10, borderRadius: radius.pill, backgroundColor: colors.sun },
  caption: {
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.input,
    backgroundColor: colors.raised,
  },
}));
