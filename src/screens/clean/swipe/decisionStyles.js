import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import {colors} from '../../../styles/theme';

/** `direction` is the sign of the horizontal drag, whatever the layout direction. */
export const DECISION_STYLES = {
  trash: {icon: Trash, color: colors.trash, direction: -1},
  keep: {icon: Check, color: colors.keep, direction: 1},
};
