/**
 * The app's one Modal, since iOS freezes on sibling Modals. It shows the top modal screen, over the
 * last full page if it is a sheet, and keeps the rest mounted. Questions and toasts are views in it.
 */
import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { makeStyles } from '../hooks/theme';
import { closeModal, dismissTop, useFullPageKeys, useModals } from '../stores/modals';
import { CrashGuard } from './CrashGuard';
import { Column } from './Layout';
import { Question } from './Question';
import { ModalKey } from './Sheet';
import { Toast } from './Toast';

function ModalScreen({ screen: { key, Screen, props }, onTop, isBackdrop, asking }) {
  const styles = useStyles();
  const close = () => closeModal(key);
  const isInert = !onTop || asking;
  const coveredStyle = isBackdrop ? styles.backdrop : styles.hidden;
  return (
    <Column aria-hidden={isInert} inert={isInert} style={onTop ? styles.screen : coveredStyle}>
      <ModalKey value={key}>
        <CrashGuard action="Go back" onReset={close}>
          <Screen {...props} close={close} />
        </CrashGuard>
      </ModalKey>
    </Column>
  );
}

/** The keyboard belongs to the screen that raised it. */
const dismissKeyboardOnChange = () => useModals.subscribe(() => Keyboard.dismiss());

export function ModalHost() {
  const styles = useStyles();
  const { screens, question } = useModals();
  const topFullPageKey = useFullPageKeys((keys) => Math.max(...keys));
  useEffect(() => dismissKeyboardOnChange(), []);
  if (screens.length === 0 && !question) return <Toast />;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Quarterjar"
      onRequestClose={dismissTop}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill} onAccessibilityEscape={dismissTop}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={[StyleSheet.absoluteFill, screens.length > 0 && styles.dimmed]}
            onPress={dismissTop}
          />
          {screens.map((screen) => (
            <ModalScreen
              key={screen.key}
              screen={screen}
              onTop={screen === screens.at(-1)}
              isBackdrop={screen.key === topFullPageKey}
              asking={Boolean(question)}
            />
          ))}
        </View>
      </KeyboardAvoidingView>
      {question && <Question {...question} />}
      <Toast />
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1, overflow: 'hidden' },
  backdrop: { position: 'absolute', height: '100%' },
  dimmed: { zIndex: 1, backgroundColor: colors.scrim },
  screen: { zIndex: 2, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  hidden: { display: 'none' },
}));
