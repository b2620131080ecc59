import {FlexWidget} from 'react-native-android-widget';
import {colors, radii, sizes, spacing} from '../styles/theme';
import WidgetIcon from './WidgetIcon';
import WidgetText from './WidgetText';

export default function SearchWidget({search, isRtl}) {
  const icon = <WidgetIcon name="search" />;
  const label = (
    <FlexWidget style={{flex: 1, paddingHorizontal: spacing.md}}>
      <WidgetText text={search.label} variant="label" isRtl={isRtl} />
    </FlexWidget>
  );

  return (
    <FlexWidget
      accessibilityLabel={search.label}
      clickAction="OPEN_URI"
      clickActionData={{uri: search.url}}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
      }}>
      <FlexWidget
        style={{
          width: 'match_parent',
          height: sizes.button,
          paddingHorizontal: spacing.lg,
          borderRadius: radii.card,
          backgroundColor: colors.background,
          flexDirection: 'row',
          alignItems: 'center',
        }}>
        {isRtl ? label : icon}
        {isRtl ? icon : label}
      </FlexWidget>
    </FlexWidget>
  );
}
