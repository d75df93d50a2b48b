import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { aStudent, openApp, ringShows } from './support/app';

const getRefreshProps = () => screen.UNSAFE_getByType(RefreshControl).props;

const pullToRefresh = () => act(() => void getRefreshProps().onRefresh());

test('refreshing is true from the pull itself until the sync ends', async () => {
  await openApp(aStudent());
  pullToRefresh();

  expect(getRefreshProps().refreshing).toBe(true);
  await waitFor(() => expect(getRefreshProps().refreshing).toBe(false));
});

test('a pull fetches new transactions', async () => {
  const student = aStudent();
  await openApp(student);
  student.buy();
  pullToRefresh();

  expect(await ringShows('$4.50', '$100')).toBeOnTheScreen();
});
