import {useMemo} from 'react';
import Video, {ViewType} from 'react-native-video';

export default function VideoPlayer({
  uri,
  isPaused,
  isMuted,
  isLooping,
  hasControls,
  onError,
  style,
}) {
  const source = useMemo(() => ({uri}), [uri]);

  return (
    <Video
      source={source}
      paused={isPaused}
      muted={isMuted}
      repeat={isLooping}
      controls={hasControls}
      onError={onError}
      resizeMode="contain"
      // A muted preview leaves the user's music playing.
      disableFocus={isMuted}
      mixWithOthers={isMuted ? 'mix' : 'inherit'}
      // Android's default SurfaceView ignores the rotation and corners of a swipe card.
      viewType={ViewType.TEXTURE}
      style={style}
    />
  );
}
