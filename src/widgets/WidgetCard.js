import {FlexWidget} from 'react-native-android-widget';
import {colors, radii, spacing} from '../styles/theme';
import WidgetIcon from './WidgetIcon';

/** An icon at the top and `children` at the bottom. Without `url`, a tap opens the app. */
export default function WidgetCard({iconName, label, url, isRtl, children}) {
  return (
    <FlexWidget
      accessibilityLabel={label}
      clickAction={url ? 'OPEN_URI' : 'OPEN_APP'}
      clickActionData={url ? {uri: url} : {}}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.background,
        alignItems: isRtl ? 'flex-end' : 'flex-start',
        justifyContent: 'space-between',
      }}>
      <WidgetIcon name={iconName} />
      <FlexWidget style={{width: 'match_parent'}}>{children}</FlexWidget>
    </FlexWidget>
  );
}
