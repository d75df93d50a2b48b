import { Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING, TOUCH_SIZE } from '../constants/theme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text, Title } from './Text';

/** Room under a tab's last row, so that it scrolls clear of the "+". */
export const BOTTOM_CLEARANCE = 88;

const content = { paddingHorizontal: PAGE_PADDING, paddingTop: 16, gap: 10 };

/**
 * A tab's page. It scrolls, unless it holds a `list` that does. `refresh` is from `useRefresh`: a
 * pull on the phone, and a button in a browser, which has no pull. `floating` lies over the page.
 */
export function Screen({ title, subtitle, actions, refresh, list, floating, children }) {
  const insets = useSafeAreaInsets();
  const header = (
    <Row style={{ minHeight: TOUCH_SIZE }}>
      <Stack grow gap={0}>
        <Title>{title}</Title>
        {subtitle && (
          <Text size="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {refresh && Platform.OS === 'web' && (
        <IconButton
          icon="refresh"
          label="Refresh"
          background="field"
          disabled={refresh.refreshing}
          onPress={refresh.onRefresh}
        />
      )}
      {actions}
    </Row>
  );

  return (
    <View style={{ flex: 1, paddingTop: insets.top }}>
      {list ? (
        <View style={content}>
          {header}
          {children}
        </View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          refreshControl={refresh && <RefreshControl {...refresh} />}
          contentContainerStyle={[content, { paddingBottom: BOTTOM_CLEARANCE }]}
        >
          {header}
          {children}
        </ScrollView>
      )}
      {list}
      {floating}
    </View>
  );
}
