/** The two ways into the Add sheet: the floating "+", and the empty state. */
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/Icon';
import { Tap } from '../../components/Tap';
import { PAGE_PADDING, radius } from '../../constants/theme';
import { useColors } from '../../hooks/theme';
import { openModal } from '../../stores/modals';
import { AddSheet } from './AddSheet';

const add = () => openModal(AddSheet);

export function AddButton() {
  const { scrim } = useColors();
  return (
    <Tap
      label="Add a purchase"
      style={[styles.floating, { boxShadow: `0 3px 8px ${scrim}` }]}
      onPress={add}
    >
      <IconDisc name="add" size={56} background="leaf" color="onLeaf" />
    </Tap>
  );
}

export const NoSpendingYet = () => (
  <EmptyState
    icon="receipt-outline"
    message="No spending yet. Add your first purchase."
    action="Log one now"
    onAction={add}
  />
);

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: PAGE_PADDING,
    bottom: PAGE_PADDING,
    borderRadius: radius.pill,
  },
});
