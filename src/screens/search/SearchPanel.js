import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {SEARCH_MODES} from '../../services/search/createSearchService';
import {spacing} from '../../styles/theme';
import SearchField from './SearchField';
import SearchResults from './SearchResults';
import SearchSuggestions from './SearchSuggestions';

const TYPING_DELAY_MS = 200;

export default function SearchPanel() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const shouldFocus = useRoute().params?.shouldFocus;
  const fieldRef = useRef(null);
  const [typedText, setTypedText] = useState('');
  const [mode, setMode] = useState(SEARCH_MODES[0]);
  const query = useDebouncedValue(typedText.trim(), TYPING_DELAY_MS);

  useEffect(() => {
    if (shouldFocus) {
      fieldRef.current.focus();
      navigation.setParams({shouldFocus: false});
    }
  }, [shouldFocus, navigation]);

  function selectQuery(text) {
    setTypedText(text);
    Keyboard.dismiss();
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          ref={fieldRef}
          value={typedText}
          onChangeText={setTypedText}
        />
        <ChipRow role="radiogroup">
          {SEARCH_MODES.map(option => (
            <Chip
              key={option}
              label={t(`search.modes.${option}`)}
              isSelected={option === mode}
              onPress={() => setMode(option)}
            />
          ))}
        </ChipRow>
      </View>
      {query === '' ? (
        <SearchSuggestions onSelect={selectQuery} />
      ) : (
        <SearchResults query={query} mode={mode} onChangeQuery={selectQuery} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.xs},
});
