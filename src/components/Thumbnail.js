import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useServices} from '../hooks/useServices';
import {colors} from '../styles/theme';

/** A downscaled picture of a gallery `item`, or of `uri`. `style` gives its size; `children` lie over it. */
export default function Thumbnail({
  item,
  uri,
  maxSide = 400,
  resizeMode = 'cover',
  blurRadius,
  style,
  children,
}) {
  const {gallery} = useServices().platform;
  const [failedUri, setFailedUri] = useState(null);
  const imageUri = item ? gallery.getImageUri(item, maxSide) : uri;
  return (
    <View style={[styles.container, style]}>
      {Boolean(imageUri) &&
        (failedUri === imageUri ? (
          <ImageOff color={colors.textSecondary} size={24} />
        ) : (
          <Image
            source={{uri: imageUri}}
            resizeMode={resizeMode}
            resizeMethod="resize"
            blurRadius={blurRadius}
            fadeDuration={0}
            onError={() => setFailedUri(imageUri)}
            style={StyleSheet.absoluteFill}
          />
        ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceElevated,
  },
});
