import { createContext, useContext, useEffect, useState } from 'react';
import { Animated, Easing, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING, radius } from '../constants/theme';
import { makeStyles } from '../hooks/theme';
import { dismissTop, markUnsaved, registerFullPage } from '../stores/modals';
import { ErrorBanner } from './Banner';
import { Button, IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Title } from './Text';

/** The key of the modal screen that is being drawn. */
export const ModalKey = createContext(null);

function useRise() {
  const [translateY] = useState(() => new Animated.Value(48));
  useEffect(() => {
    const motion = { toValue: 0, duration: 160, easing: Easing.out(Easing.cubic) };
    Animated.timing(translateY, { ...motion, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [translateY]);
  return { transform: [{ translateY }] };
}

/**
 * The frame of a modal screen: a bottom sheet, or a `full` page. Its content scrolls unless it is
 * `fixed`, and its `footer` stays above the keyboard. While `unsaved`, closing it asks first.
 */
export function Sheet({ title, full, fixed, footer, unsaved, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const rise = useRise();
  const key = useContext(ModalKey);
  useEffect(() => (unsaved ? markUnsaved(key) : undefined), [unsaved, key]);
  useEffect(() => (full ? registerFullPage(key) : undefined), [full, key]);

  const shape = full
    ? [styles.page, { paddingTop: insets.top + 16 }]
    : [styles.sheet, { marginTop: insets.top + 16 }, rise];
  return (
    <Animated.View style={[shape, { paddingBottom: Math.max(insets.bottom, 16) }]}>
      <Row style={styles.header}>
        <Title grow>{title}</Title>
        <IconButton icon="close" label="Close" onPress={dismissTop} />
      </Row>
      {fixed ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer && (
        <Stack gap={8} style={styles.footer}>
          {footer}
        </Stack>
      )}
    </Animated.View>
  );
}

/** A sheet around a form from `useSubmitForm`, with its error and its button in the footer. */
export const FormSheet = ({ form, action = 'Save', ...props }) => (
  <Sheet
    unsaved={form.dirty}
    footer={
      <>
        <ErrorBanner error={form.error} onRetry={form.submit} />
        <Button title={action} busy={form.busy} onPress={form.submit} />
      </>
    }
    {...props}
  />
);

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  sheet: {
    flexShrink: 1,
    paddingTop: 14,
    borderTopLeftRadius: radius.input,
    borderTopRightRadius: radius.input,
    backgroundColor: colors.sheet,
  },
  header: { paddingLeft: PAGE_PADDING, paddingRight: 6 },
  content: { paddingHorizontal: PAGE_PADDING, paddingVertical: 6, gap: 10 },
  footer: { paddingHorizontal: PAGE_PADDING, paddingTop: 8 },
}));
