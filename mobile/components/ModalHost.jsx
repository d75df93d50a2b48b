/**
 * The app's one Modal, since iOS freezes on sibling Modals. It shows the top modal screen and keeps
 * those beneath it mounted. Questions and toasts are plain views inside it.
 */
import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { makeStyles } from '../hooks/theme';
import { closeModal, dismissTop, useModals } from '../stores/modals';
import { CrashGuard } from './CrashGuard';
import { Column } from './Layout';
import { Question } from './Question';
import { ModalKey } from './Sheet';
import { Toast } from './Toast';

function ModalScreen({ screen: { key, Screen, props }, onTop, asking }) {
  const styles = useStyles();
  const close = () => closeModal(key);
  return (
    <Column aria-hidden={!onTop || asking} style={[styles.screen, !onTop && styles.hidden]}>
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
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, screens.length > 0 && styles.dimmed]}
      >
        <View style={styles.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={dismissTop}
          />
          {screens.map((screen) => (
            <ModalScreen
              key={screen.key}
              screen={screen}
              onTop={screen === screens.at(-1)}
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
  dimmed: { backgroundColor: colors.scrim },
  screen: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  hidden: { display: 'none' },
}));
