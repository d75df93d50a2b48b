import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { Row } from '../../components/Layout';
import { useColors } from '../../hooks/theme';

const BEATS = [0, 1, 2, 3, 4];

const dot = { width: 8, height: 8, marginVertical: 7, borderRadius: 4 };

/** Three dots that light up in turn. */
export function TypingDots() {
  const backgroundColor = useColors().muted;
  const [beat] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const motion = { toValue: BEATS.at(-1), duration: 1100, easing: Easing.linear };
    const loop = Animated.loop(
      Animated.timing(beat, { ...motion, useNativeDriver: Platform.OS !== 'web' }),
    );
    loop.start();
    return () => loop.stop();
  }, [beat]);

  const litOn = (own) =>
    beat.interpolate({
      inputRange: BEATS,
      outputRange: BEATS.map((each) => (each === own ? 1 : 0.3)),
    });

  return (
    <Row accessible role="progressbar" aria-label="Quarterjar is typing" gap={5}>
      {[1, 2, 3].map((own) => (
        <Animated.View key={own} style={[dot, { backgroundColor, opacity: litOn(own) }]} />
      ))}
    </Row>
  );
}
