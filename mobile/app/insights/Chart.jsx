/** A chart that fills its parent. The engine loads with the first one, so launch never pays for it. */
import { lazy, memo, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

const Drawing = lazy(async () => (await import('./engine')).loadDrawings());

const Blank = ({ children }) => (
  <Card color="field" style={{ flex: 1, justifyContent: 'center' }}>
    <Text center size="caption" color="muted">
      {children}
    </Text>
  </Card>
);

// Screen readers get the same figures as text. The library's gesture layer would block scrolling.
const ChartView = (props) => (
  <View aria-hidden style={{ flex: 1, pointerEvents: 'none' }}>
    <ErrorBoundary fallback={<Blank>This chart didn’t load.</Blank>}>
      <Suspense fallback={<Blank />}>
        <Drawing {...props} />
      </Suspense>
    </ErrorBoundary>
  </View>
);

/** `kind` is 'line' or 'donut'; drawings.jsx has the props of each. */
export const Chart = memo(ChartView);
