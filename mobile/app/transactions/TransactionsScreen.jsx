/** The Activity tab. Its filters are its route's params, so other screens can open it filtered. */
import { describeDay } from '@quarterjar/rules/days';
import { formatMoney } from '@quarterjar/rules/money';
import { MAX_NAME_LENGTH } from '@quarterjar/rules/schemas/transactions';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Input } from '../../components/Field';
import { Row } from '../../components/Layout';
import { BOTTOM_CLEARANCE, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { PAGE_PADDING } from '../../constants/theme';
import { useOnline, useRecords } from '../../hooks/data';
import { useHistory } from '../../hooks/history';
import { useRefresh } from '../../hooks/refresh';
import { useToday } from '../../hooks/today';
import { BankTrouble } from '../banks/BankTrouble';
import { AddButton, NoSpendingYet } from './AddButton';
import { editTransaction } from './editor/Editor';
import { Filters } from './Filters';
import { SyncNotices } from './SyncNotices';
import { TransactionRow } from './TransactionRow';

const DayHeading = ({ day, spentCents }) => (
  <Row spread style={styles.heading}>
    <Text role="heading" aria-level={2} bold>
      {describeDay(day, useToday())}
    </Text>
    {spentCents !== undefined && (
      <Text amount size="small" color="muted">
        {formatMoney(spentCents)}
      </Text>
    )}
  </Row>
);

const renderLine = ({ item }) => (
  <View style={styles.line}>
    {item.day ? (
      <DayHeading {...item} />
    ) : (
      <TransactionRow transaction={item} onPress={editTransaction} />
    )}
  </View>
);

function ListEnd({ history: { lines, loading, complete, error, loadMore }, filtered }) {
  const online = useOnline();
  if (loading) return <Loading label="Loading older transactions" />;
  if (!complete && !online)
    return (
      <Banner tone="info" message="Anything older than six months shows when you’re back online." />
    );
  if (error)
    return <Banner message="Older transactions didn’t load." action="Retry" onAction={loadMore} />;
  if (lines.length > 0) return null;
  return filtered ? (
    <EmptyState
      icon="search"
      title="Nothing matches"
      message="Try another name, or clear a filter."
    />
  ) : (
    <NoSpendingYet />
  );
}

export function TransactionsScreen({ route, navigation }) {
  const { category, source } = route.params ?? {};
  const [search, setSearch] = useState('');
  const q = useDeferredValue(search.trim());
  const filters = useMemo(() => ({ q, category, source }), [q, category, source]);
  const history = useHistory(filters);
  const refresh = useRefresh();
  const banks = useRecords('bank_items');

  const list = (
    <FlashList
      {...refresh}
      key={`${category} ${source}`}
      data={history.lines}
      renderItem={renderLine}
      keyExtractor={(line) => line.id}
      getItemType={(line) => (line.day ? 'heading' : 'row')}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      onEndReached={history.error ? undefined : history.loadMore}
      onEndReachedThreshold={2}
      ListFooterComponent={
        <ListEnd history={history} filtered={Boolean(q || category || source)} />
      }
    />
  );

  return (
    <Screen title="Transactions" refresh={refresh} list={list} floating={<AddButton />}>
      <Input
        label="Search merchants"
        placeholder="Search merchants"
        icon="search"
        inputMode="search"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={search}
        onChangeText={setSearch}
        trailing={
          search ? (
            <IconButton
              icon="close-circle"
              color="muted"
              label="Clear search"
              onPress={() => setSearch('')}
            />
          ) : null
        }
      />
      <Filters category={category} source={source} onChange={navigation.setParams} />
      <SyncNotices />
      <BankTrouble banks={banks} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: PAGE_PADDING, paddingTop: 4, paddingBottom: BOTTOM_CLEARANCE },
  line: { paddingBottom: 8 },
  heading: { paddingTop: 6 },
});
