import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { ScreenContainer, SearchField, TitleBar } from '../components/ui';
import { SearchResultList } from '../features/search/SearchResultList';
import { spacing } from '../theme';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  // The list renders at a lower priority, so typing never waits for it.
  const listText = useDeferredValue(text.trim());
  const clearText = useCallback(() => setText(''), []);
  const isEmpty = text === '';

  // Returning from a result keeps the keyboard closed.
  useFocusEffect(
    useCallback(() => {
      if (isEmpty) inputRef.current?.focus();
    }, [isEmpty]),
  );

  return (
    <ScreenContainer>
      <TitleBar title={t('common.tabs.search')} />
      <SearchField
        ref={inputRef}
        value={text}
        onChangeText={setText}
        placeholder={t('home.searchPlaceholder')}
        style={styles.field}
      />
      <SearchResultList text={listText} onClear={clearText} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm } });
