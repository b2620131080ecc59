import Search from 'lucide-react-native/icons/search';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import {useSuggestions} from '../../hooks/search/useSearchResults';

const COMPLETION_COUNT = 6;

/** Completes the last word of `query` with things that this gallery contains. */
export default function Completions({query, onSelect}) {
  const lastWordIndex = query.lastIndexOf(' ') + 1;
  const lastWord = query.slice(lastWordIndex).toLowerCase();
  const {data: suggestions = []} = useSuggestions(lastWord, COMPLETION_COUNT);
  const labels = suggestions.map(suggestion => suggestion.label);
  if (
    labels.length === 0 ||
    labels.some(label => label.toLowerCase() === lastWord)
  ) {
    return null;
  }
  return (
    <ChipRow>
      {labels.map(label => (
        <Chip
          key={label}
          icon={Search}
          label={label}
          onPress={() => onSelect(query.slice(0, lastWordIndex) + label)}
        />
      ))}
    </ChipRow>
  );
}
