import MoveScreen from './MoveScreen';
import OptionsScreen from './OptionsScreen';
import PickerScreen from './PickerScreen';
import SweepScreen from './SweepScreen';
import ViewerScreen from './ViewerScreen';

export default {
  SensitiveSweep: SweepScreen,
  VaultMove: MoveScreen,
  VaultOptions: OptionsScreen,
  VaultPicker: PickerScreen,
  VaultViewer: ViewerScreen,
};
