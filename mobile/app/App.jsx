/** The root: providers around the signed-out or the signed-in app. */
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from '../components/CrashGuard';
import { Column } from '../components/Layout';
import { ModalHost } from '../components/ModalHost';
import { useColors } from '../hooks/theme';
import { useTimeZoneReload } from '../hooks/timeZoneReload';
import { Billing } from '../services/billing';
import { queryClient, useSession } from '../stores/session';
import { SignedOut } from './auth/SignedOut';
import { SignedIn } from './SignedIn';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Poppins_700Bold, ...Ionicons.font };

export function App({ billing }) {
  const colors = useColors();
  const [fontsLoaded, fontsFailed] = useFonts(FONTS);
  const { restored, ledger } = useSession();
  const ready = restored && (fontsLoaded || Boolean(fontsFailed));

  useTimeZoneReload();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={{ backgroundColor: colors.desk }}
    >
      <QueryClientProvider client={queryClient}>
        <Billing value={billing}>
          <StatusBar style="auto" />
          <Column role="main" style={{ backgroundColor: colors.page }}>
            <CrashGuard>{ledger ? <SignedIn /> : <SignedOut />}</CrashGuard>
          </Column>
          <ModalHost />
        </Billing>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
