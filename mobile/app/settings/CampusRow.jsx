import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCampuses } from '../../hooks/campuses';
import { useLedger, useProfile } from '../../hooks/data';
import { openModal } from '../../stores/modals';
import { CampusChoices } from '../onboarding/CampusChoices';

function CampusSheet({ close }) {
  const ledger = useLedger();
  return (
    <Sheet title="Campus">
      <Text size="small" color="muted">
        Choosing a campus turns on student mode, with its Tips tab.
      </Text>
      <CampusChoices
        value={useProfile().campus_id}
        onChoose={(id) =>
          ledger.updateProfile({ campus_id: id, student_mode: Boolean(id) }).then(close)
        }
      />
    </Sheet>
  );
}

export function CampusRow() {
  const { campus_id: campusId } = useProfile();
  const campus = useCampuses().data?.find(({ id }) => id === campusId);
  return (
    <ListRow
      icon="school-outline"
      title="Campus"
      detail={campusId ? campus?.name : 'None'}
      onPress={() => openModal(CampusSheet)}
    />
  );
}
