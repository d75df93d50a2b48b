/** How a recommendation looks: its icon by kind, and its card by category. */
import { useColors } from '../../hooks/theme';

export const KINDS = {
  overspend: { name: 'Heads up', icon: 'trending-up', color: 'red' },
  cut_back: { name: 'Cut back', icon: 'cut', color: 'amberText' },
  on_track: { name: 'Stay on track', icon: 'flag', color: 'leaf' },
};

export const useAdviceColor = ({ category }) => useColors().category[category]?.pastel ?? 'mist';
