import {SvgWidget} from 'react-native-android-widget';
import {colors, sizes} from '../styles/theme';

// Outlines on the 24-unit grid of the app's other icons, which cannot render outside React.
const SHAPES = {
  calendar:
    '<rect x="3" y="5" width="18" height="16" rx="3"/><path d="M3 10h18M8 3v4M16 3v4"/>',
  search: '<circle cx="10.5" cy="10.5" r="7"/><path d="M16 16l5 5"/>',
  sparkle:
    '<path d="M12 2q1.5 8.5 10 10q-8.5 1.5-10 10q-1.5-8.5-10-10q8.5-1.5 10-10z"/>',
};

export default function WidgetIcon({name}) {
  return (
    <SvgWidget
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${colors.highlight}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${SHAPES[name]}</svg>`}
      style={{width: sizes.icon, height: sizes.icon}}
    />
  );
}
