import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
} from 'react-native-android-widget';
import {colors, radii, spacing} from '../styles/theme';
import WidgetCard from './WidgetCard';
import WidgetText from './WidgetText';

const FILL_PARENT = {width: 'match_parent', height: 'match_parent'};

export default function MemoriesWidget({memories, memory, size, isRtl}) {
  const title = (
    <WidgetText text={memories.title} variant="label" isRtl={isRtl} />
  );

  if (!memory) {
    return (
      <WidgetCard
        iconName="calendar"
        label={`${memories.title}, ${memories.emptyText}`}
        isRtl={isRtl}>
        {title}
        <WidgetText
          text={memories.emptyText}
          variant="caption"
          color={colors.textSecondary}
          maxLines={3}
          isRtl={isRtl}
        />
      </WidgetCard>
    );
  }

  // ImageWidget stretches the bitmap to imageWidth by imageHeight before it applies resizeMode.
  const {width, height} = memory.imageSize;
  const coverScale = Math.max(size.width / width, size.height / height);

  return (
    <OverlapWidget
      accessibilityLabel={`${memories.title}, ${memory.caption}`}
      clickAction="OPEN_URI"
      clickActionData={{uri: memory.url}}
      style={{...FILL_PARENT, borderRadius: radii.card, overflow: 'hidden'}}>
      <ImageWidget
        image={memory.imageUri}
        imageWidth={Math.ceil(width * coverScale)}
        imageHeight={Math.ceil(height * coverScale)}
        resizeMode="cover"
        style={FILL_PARENT}
      />
      <FlexWidget style={{...FILL_PARENT, justifyContent: 'flex-end'}}>
        <FlexWidget
          style={{
            width: 'match_parent',
            paddingHorizontal: spacing.lg,
            paddingVertical: spacing.sm,
            backgroundColor: colors.overlay,
          }}>
          {title}
          <WidgetText text={memory.caption} variant="caption" isRtl={isRtl} />
        </FlexWidget>
      </FlexWidget>
    </OverlapWidget>
  );
}
