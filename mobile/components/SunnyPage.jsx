import { useEffect } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PAGE_PADDING, TOUCH_SIZE } from '../constants/theme';
import { makeStyles } from '../hooks/theme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text, Title } from './Text';

function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

/** The yellow page of the welcome, signing in and onboarding. `corner` is a short note, top right. */
export function SunnyPage({ title, subtitle, corner, onBack, footer, children }) {
  const styles = useStyles();
  useAndroidBack(onBack);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <Row style={styles.top}>
          {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
          <Text grow bold size="small" style={styles.corner}>
            {corner}
          </Text>
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {title && (
            <Stack gap={2}>
              <Title size="figure">{title}</Title>
              <Text>{subtitle}</Text>
            </Stack>
          )}
          {children}
        </ScrollView>
        <Stack gap={10} style={styles.footer}>
          {footer}
        </Stack>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.welcome },
  top: { minHeight: TOUCH_SIZE, marginTop: 8, paddingLeft: 6, paddingRight: PAGE_PADDING },
  corner: { textAlign: 'right' },
  content: { flexGrow: 1, paddingHorizontal: PAGE_PADDING, paddingVertical: 4, gap: 16 },
  footer: { padding: PAGE_PADDING, paddingTop: 10 },
}));
