import Copy from 'lucide-react-native/icons/copy';
import Film from 'lucide-react-native/icons/film';
import Focus from 'lucide-react-native/icons/focus';
import Layers from 'lucide-react-native/icons/layers';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {StyleSheet, View} from 'react-native';
import {categoryColors} from '../../styles/categoryColors';

export const CATEGORY_ICONS = {
  duplicates: Copy,
  bursts: Layers,
  blurry: Focus,
  dark: Moon,
  oldScreenshots: Smartphone,
  largeVideos: Film,
};
const TINT_ALPHA_HEX = '29';

export default function CategoryIcon({category}) {
  const Icon = CATEGORY_ICONS[category];
  const color = categoryColors[category];
  return (
    <View style={[styles.tile, {backgroundColor: color + TINT_ALPHA_HEX}]}>
      <Icon color={color} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
  },
});
