import {typography} from '../../../src/styles/theme';
import {DEFAULT_PHONE_SIZE, PHONE_SIZES} from '../phoneSizes';

const query = new URLSearchParams(location.search);
const {topInset, bottomInset} =
  PHONE_SIZES[query.get('size') ?? DEFAULT_PHONE_SIZE];
document.documentElement.style.setProperty('--top-inset', `${topInset}px`);
document.documentElement.style.setProperty(
  '--bottom-inset',
  `${bottomInset}px`,
);

// react-native-web has no font scale, so the type scale is enlarged before the app's modules read it.
const textScale = Number(query.get('textScale') ?? 1);
for (const variant of Object.values(typography)) {
  variant.fontSize *= textScale;
  variant.lineHeight *= textScale;
}
