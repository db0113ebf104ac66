import { useCallback, useState } from 'react';

import { useDebouncedValue } from '../useDebouncedValue';
import { MIN_SEARCH_LENGTH } from '../useSearchResults';

interface SiteSearchText {
  text: string;
  setText: (text: string) => void;
  clearText: () => void;
  /** The debounced and trimmed text, or an empty string while it is too short to search for. */
  searchText: string;
}

export function useSiteSearchText(): SiteSearchText {
  const [text, setText] = useState('');
  const clearText = useCallback(() => setText(''), []);
  const debouncedText = useDebouncedValue(text.trim());
  const searchText = text !== '' && debouncedText.length >= MIN_SEARCH_LENGTH ? debouncedText : '';
  return { text, setText, clearText, searchText };
}
