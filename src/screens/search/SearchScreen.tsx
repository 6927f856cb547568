import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView} from 'react-native';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {useChannelLauncher} from '../../components/media/useChannelLauncher';
import {useSearchHistory} from '../../hooks/search/useSearchHistory';
import {useContentPadding} from '../../hooks/useContentPadding';
import {useOpenTitle} from '../../hooks/useOpenTitle';
import {canSuggest} from '../../services/search/canSuggest';
import type {LibraryItem} from '../../types/library';
import {RecentQueries} from './RecentQueries';
import {ResultList} from './ResultList';
import {SearchHeader} from './SearchHeader';
import {SuggestionList} from './SuggestionList';

export function SearchScreen(): ReactElement {
  const {t} = useTranslation('search');
  const contentPadding = useContentPadding();
  const openTitle = useOpenTitle();
  const {launchChannel, variantSheet} = useChannelLauncher();
  const {queries, saveQuery, clearQueries} = useSearchHistory();
  const [input, setInput] = useState({text: '', isSubmitted: false});
  const query = input.text.trim();

  function changeText(text: string): void {
    setInput({text, isSubmitted: false});
  }

  function submitQuery(text: string): void {
    if (text !== '') {
      Keyboard.dismiss();
      saveQuery(text);
      setInput({text, isSubmitted: true});
    }
  }

  function openItem(item: LibraryItem): void {
    saveQuery(query);
    if (item.kind === 'channel') {
      launchChannel(item);
    } else {
      openTitle(item);
    }
  }

  function renderContent(): ReactElement {
    if (input.isSubmitted) {
      return <ResultList query={query} onOpen={openItem} />;
    }
    if (!canSuggest(query) && queries.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          title={t('introTitle')}
          message={t('introMessage')}
        />
      );
    }
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentPadding}>
        {canSuggest(query) && (
          <SuggestionList
            query={query}
            onOpen={openItem}
            onComplete={changeText}
            onSubmit={() => submitQuery(query)}
          />
        )}
        {queries.length > 0 && (
          <RecentQueries
            queries={queries}
            onSelect={submitQuery}
            onClear={clearQueries}
          />
        )}
      </ScrollView>
    );
  }

  return (
    <Screen
      header={
        <SearchHeader
          text={input.text}
          onChangeText={changeText}
          onSubmit={() => submitQuery(query)}
        />
      }>
      {renderContent()}
      {variantSheet}
    </Screen>
  );
}
