import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import Thumbnail from '../../components/Thumbnail';
import {colors, radii} from '../../styles/theme';

const HEIGHT_FRACTION = 0.45;

/** A flagged photo, sharp and uncropped, so that the user can judge it. */
export default function RevealSheet({flag, onDismissFlag, onClose}) {
  const {t} = useTranslation();
  const height = useWindowDimensions().height * HEIGHT_FRACTION;
  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('vault.sweep.dismiss')}
        onPress={onDismissFlag}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet
      isVisible
      title={t(`vault.sweep.reasons.${flag.reasons[0]}`)}
      footer={footer}
      onClose={onClose}>
      <Thumbnail
        item={flag.item}
        maxSide={1200}
        resizeMode="contain"
        style={[styles.photo, {height}]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: {
    borderRadius: radii.thumbnail,
    backgroundColor: colors.viewerBackground,
  },
});
