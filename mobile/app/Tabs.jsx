import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashGuard } from '../components/CrashGuard';
import { DoubleTapGuard } from '../components/DoubleTapGuard';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useProfile } from '../hooks/data';
import { useColors, useScheme } from '../hooks/theme';
import { navigationRef } from '../services/navigation';
import { AdviceScreen } from './advice/AdviceScreen';
import { BudgetsScreen } from './budgets/BudgetsScreen';
import { HomeScreen } from './home/HomeScreen';
import { InsightsScreen } from './insights/InsightsScreen';
import { TipsScreen } from './tips/TipsScreen';
import { TransactionsScreen } from './transactions/TransactionsScreen';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

const labelled = (icon) => ({
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} color={color} size={24} />
  ),
  tabBarLabel: ({ focused, color, children }) => (
    <Text
      size="tiny"
      bold={focused}
      color={color}
      allowFontScaling={false}
      style={{ marginHorizontal: -8 }}
    >
      {children}
    </Text>
  ),
});

/** An unfocused tab stays mounted, so `inert` takes its controls out of a browser's focus order. */
function TabLayout({ children }) {
  const isFocused = useIsFocused();
  return (
    <View inert={!isFocused} style={{ flex: 1 }}>
      <CrashGuard>{children}</CrashGuard>
    </View>
  );
}

const renderTabLayout = ({ children }) => <TabLayout>{children}</TabLayout>;

function useNavigationTheme() {
  const { leaf, page, ink, line } = useColors();
  const colors = {
    ...DefaultTheme.colors,
    primary: leaf,
    background: page,
    card: page,
    text: ink,
    border: line,
  };
  return { ...DefaultTheme, dark: useScheme() === 'dark', colors };
}

export function Tabs() {
  const { student_mode: studentMode } = useProfile();
  const { muted } = useColors();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = ({ route }) => ({
    headerShown: false,
    tabBarAccessibilityLabel: route.name,
    tabBarInactiveTintColor: muted,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
  });

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <Tab.Navigator screenOptions={screenOptions} screenLayout={renderTabLayout}>
        <Tab.Screen name="Home" component={HomeScreen} options={labelled('home')} />
        <Tab.Screen name="Activity" component={TransactionsScreen} options={labelled('receipt')} />
        <Tab.Screen name="Insights" component={InsightsScreen} options={labelled('pie-chart')} />
        <Tab.Screen name="Advice" component={AdviceScreen} options={labelled('bulb')} />
        <Tab.Screen name="Budgets" component={BudgetsScreen} options={labelled('wallet')} />
        {studentMode && (
          <Tab.Screen name="Tips" component={TipsScreen} options={labelled('school')} />
        )}
      </Tab.Navigator>
      <DoubleTapGuard height={TAB_BAR_HEIGHT + bottom} />
    </NavigationContainer>
  );
}
