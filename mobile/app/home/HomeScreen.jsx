import { describeRange } from '@quarterjar/rules/days';
import { IconButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useCampuses } from '../../hooks/campuses';
import { useProfile, useRecords, useWeek } from '../../hooks/data';
import { useRefresh } from '../../hooks/refresh';
import { openTab } from '../../services/navigation';
import { openModal } from '../../stores/modals';
import { ChatButton } from '../advice/ChatScreen';
import { TopAdvice } from '../advice/TopAdvice';
import { BankNotices } from '../banks/BankNotices';
import { KeepOutOffer } from '../bills/KeepOutOffer';
import { CheckInCard } from '../check-ins/CheckInCard';
import { NudgeBanners } from '../nudges/NudgeBanners';
import { PaybackSuggestion } from '../paybacks/PaybackSuggestion';
import { SettingsScreen } from '../settings/SettingsScreen';
import { AddButton, NoSpendingYet } from '../transactions/AddButton';
import { SyncNotices } from '../transactions/SyncNotices';
import { TransactionRow } from '../transactions/TransactionRow';
import { editTransaction } from '../transactions/editor/Editor';
import { WeekCard } from './WeekCard';

const LATEST_COUNT = 5;

function Latest() {
  const latest = useRecords('transactions').slice(0, LATEST_COUNT);
  if (latest.length === 0) return <NoSpendingYet />;
  return (
    <Section
      title="Latest"
      action="See all"
      actionLabel="See all transactions"
      onAction={() => openTab('Activity', {})}
    >
      {latest.map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} onPress={editTransaction} />
      ))}
    </Section>
  );
}

export function HomeScreen() {
  const profile = useProfile();
  const week = useWeek();
  const campus = useCampuses().data?.find(({ id }) => id === profile.campus_id);

  return (
    <Screen
      title="This week"
      subtitle={[describeRange(week.range), campus?.name].filter(Boolean).join(' · ')}
      refresh={useRefresh()}
      floating={<AddButton />}
      actions={
        <>
          <ChatButton />
          <IconButton
            icon="person-outline"
            label="Settings"
            background="sun"
            color="onSun"
            onPress={() => openModal(SettingsScreen)}
          />
        </>
      }
    >
      <WeekCard week={week} />
      <SyncNotices />
      <NudgeBanners />
      <KeepOutOffer />
      <BankNotices />
      <PaybackSuggestion />
      <CheckInCard />
      <TopAdvice />
      <Latest />
    </Screen>
  );
}
