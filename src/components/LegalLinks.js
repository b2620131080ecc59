import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../hooks/useServices';
import Button from './Button';

/** The publisher's terms and privacy policy, for each address that is configured. */
export default function LegalLinks() {
  const {t} = useTranslation();
  const {config, links} = useServices().platform;
  const entries = [
    {label: t('settings.terms'), url: config.termsUrl},
    {label: t('settings.privacyPolicy'), url: config.privacyPolicyUrl},
  ];
  return (
    <View style={styles.links}>
      {entries
        .filter(entry => entry.url)
        .map(({label, url}) => (
          <Button
            key={label}
            role="link"
            variant="text"
            isCompact
            label={label}
            onPress={() => links.openUrl(url)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
