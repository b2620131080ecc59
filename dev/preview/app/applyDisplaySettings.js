import {StyleSheet, Text, TextInput} from 'react-native';
import {DEFAULT_PHONE_SIZE, PHONE_SIZES} from '../phoneSizes';

const query = new URLSearchParams(location.search);
const {topInset, bottomInset} =
  PHONE_SIZES[query.get('size') ?? DEFAULT_PHONE_SIZE];
document.documentElement.style.setProperty('--top-inset', `${topInset}px`);
document.documentElement.style.setProperty(
  '--bottom-inset',
  `${bottomInset}px`,
);

const textScale = Number(query.get('textScale') ?? 1);

function getScaledMetrics({style, maxFontSizeMultiplier = Infinity}) {
  const {fontSize, lineHeight} = StyleSheet.flatten(style);
  const scale = Math.min(textScale, maxFontSizeMultiplier);
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

// react-native-web has no font scale, so its two text components are wrapped to apply one as a phone does.
if (textScale !== 1) {
  for (const component of [Text, TextInput]) {
    const {render} = component;
    component.render = (props, ref) =>
      render({...props, style: [props.style, getScaledMetrics(props)]}, ref);
  }
}
