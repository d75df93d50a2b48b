import { ErrorBanner } from '../../components/Banner';
import { Choices } from '../../components/Choices';
import { Loading } from '../../components/EmptyState';
import { useCampuses } from '../../hooks/campuses';

/** The campuses and "Other / none", whose value is null. */
export function CampusChoices({ value, onChoose }) {
  const { data: campuses, error, refetch } = useCampuses();
  if (!campuses) return error ? <ErrorBanner error={error} onRetry={refetch} /> : <Loading />;

  const options = [
    ...campuses.map(({ id, name }) => ({ value: id, title: name })),
    { value: null, title: 'Other / none' },
  ];
  return <Choices label="Campus" options={options} value={value} onChoose={onChoose} />;
}
