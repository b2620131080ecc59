import {useEffect, useRef} from 'react';
import {View} from 'react-native';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};

/** Stands in for react-native-video. */
export default function VideoPlayer({
  uri,
  isPaused,
  isMuted,
  isLooping,
  hasControls,
  onError,
  style,
}) {
  const videoRef = useRef(null);
  useEffect(() => {
    if (isPaused) {
      videoRef.current.pause();
    } else {
      // play() rejects when a pause interrupts it; a load failure reaches onError.
      videoRef.current.play().catch(() => {});
    }
  }, [isPaused, uri]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={uri}
        muted={isMuted}
        loop={isLooping}
        controls={hasControls}
        playsInline
        onError={onError}
        style={VIDEO_STYLE}
      />
    </View>
  );
}
