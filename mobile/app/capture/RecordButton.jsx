/** The big microphone button. A finger holds it; a screen reader, which can't hold, toggles it. */
import { useRef } from 'react';
import { Pressable } from 'react-native';
import { IconDisc } from '../../components/Icon';
import { radius } from '../../constants/theme';
import { makeStyles } from '../../hooks/theme';

// A thumb drifts while its owner talks.
const DRIFT = 200;

export function RecordButton({ recording, disabled, onStart, onStop }) {
  const styles = useStyles();
  const byFinger = useRef(false);
  const toggle = recording ? onStop : onStart;

  function pressIn() {
    byFinger.current = true;
    onStart();
  }

  /** A screen reader's press comes with no press-in before it. */
  function press() {
    if (!byFinger.current) toggle();
    byFinger.current = false;
  }

  return (
    <Pressable
      role="button"
      aria-label={recording ? 'Stop recording' : 'Hold to record'}
      accessibilityHint="Double-tap to start, and again to stop."
      disabled={disabled}
      pressRetentionOffset={DRIFT}
      onPressIn={pressIn}
      onPressOut={onStop}
      onPress={press}
      // Without a long-press handler, a touch browser opens its menu in the middle of a hold.
      onLongPress={press}
      onAccessibilityTap={toggle}
      style={[styles.halo, recording && styles.live, disabled && styles.disabled]}
    >
      <IconDisc
        name={recording ? 'stop' : 'mic'}
        size={88}
        background={recording ? 'red' : 'leaf'}
        color={recording ? 'page' : 'onLeaf'}
      />
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  halo: {
    padding: 12,
    borderRadius: radius.pill,
    backgroundColor: colors.category.groceries.pastel,
    userSelect: 'none',
  },
  live: { backgroundColor: colors.blush },
  disabled: { opacity: 0.4 },
}));
