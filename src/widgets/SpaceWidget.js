import {colors} from '../styles/theme';
import WidgetCard from './WidgetCard';
import WidgetText from './WidgetText';

export default function SpaceWidget({space, isRtl}) {
  const {title, value, caption, url} = space;

  return (
    <WidgetCard
      iconName="sparkle"
      label={`${title}, ${value}`}
      url={url}
      isRtl={isRtl}>
      <WidgetText text={title} variant="badge" maxLines={2} isRtl={isRtl} />
      <WidgetText
        text={value}
        variant="title"
        color={colors.highlight}
        isRtl={isRtl}
      />
      <WidgetText
        text={caption}
        variant="caption"
        color={colors.textSecondary}
        maxLines={2}
        isRtl={isRtl}
      />
    </WidgetCard>
  );
}
