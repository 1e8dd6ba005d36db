import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';
import { useOwnChip } from '@/hooks/chips';
import { useRootNavigation } from '@/hooks/navigation';
import { FilterMenus } from '@/components/search/FilterMenus';
import { HitList, KEYBOARD_SCROLL_PROPS } from '@/components/search/HitList';
import { HitsFallback } from '@/components/search/HitsFallback';
import { QueryField, QueryLimit } from '@/components/search/QueryField';
import { Suggestions } from '@/components/search/Suggestions';
import { Button, IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/Titles';
import { TextScroller } from '@/components/ui/Text';
import {
  canSearch,
  useSearchFilters,
  useSearchHits,
  useTypedQuery,
  useWarmSearch,
} from '@/hooks/search';
import { useHasLargeText } from '@/hooks/theme';
import { rememberQuery } from '@/store/recentQueries';

export function SearchScreen() {
  const { t } = useTranslation('search');
  const navigation = useRootNavigation();
  const { text, typed, query, type, ask } = useTypedQuery();
  const { filters, sources, setFilters } = useSearchFilters();
  const results = useSearchHits(query, filters);
  useWarmSearch();

  const isAsking = canSearch(typed, filters);
  const hasHits = isAsking && results.status === 'ready';
  const isWaiting = typed !== query || results.areOld;
  const hasFilters = Object.values(filters).some(Boolean);

  /** A pause in typing is no search yet. It becomes one when its results are used or put away. */
  function rememberIfFound() {
    if (hasHits && !isWaiting) rememberQuery(query);
  }
  useEffect(() => navigation.addListener('blur', rememberIfFound));

  function submit() {
    rememberQuery(typed);
    if (typed === query) results.renew();
    else ask(text);
  }

  function clear() {
    rememberIfFound();
    ask('');
  }

  function repeat(recent: string) {
    Keyboard.dismiss();
    rememberQuery(recent);
    ask(recent);
  }

  return (
    // Edge to edge, Android's keyboard covers the screen. On iOS the scroll views avoid it.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} className="flex-1">
      <Screen>
        <ScreenTitle title={t('title')}>
          {hasHits && results.subject && (
            <PinButton subject={results.subject} disabled={isWaiting} />
          )}
        </ScreenTitle>
        <QueryField
          text={text}
          isBusy={hasHits && results.more === 'loading'}
          onType={type}
          onSubmit={submit}
          onClear={clear}
        />
        <FilterMenus filters={filters} sources={sources} onChange={setFilters} />
        {hasHits ? (
          <HitList
            key={results.key}
            results={results}
            isDimmed={isWaiting}
            onBrowse={rememberIfFound}
          />
        ) : (
          <TextScroller {...KEYBOARD_SCROLL_PROPS}>
            {isAsking || results.status === 'offline' ? (
              <HitsFallback
                results={results}
                query={query}
                onRemoveFilters={hasFilters ? () => setFilters({}) : undefined}
              />
            ) : (
              <>
                <QueryLimit length={typed.length} />
                <Suggestions onChoose={repeat} />
              </>
            )}
          </TextScroller>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

interface PinButtonProps {
  subject: Parameters<typeof useOwnChip>[0];
  disabled: boolean;
}

function PinButton({ subject, disabled }: PinButtonProps) {
  const { t } = useTranslation('search');
  const { isPinned, pin, unpin } = useOwnChip(subject);
  const action = isPinned
    ? { label: t('unpin'), onPress: unpin }
    : { label: t('pin'), onPress: pin };
  const icon = isPinned ? 'checkmark' : 'pin';
  // A large label would wrap under the title, and move the field while the reader types.
  return useHasLargeText() ? (
    <IconButton kind="tinted" icon={icon} disabled={disabled} {...action} />
  ) : (
    <Button kind="plain" leadingIcon={icon} disabled={disabled} {...action} />
  );
}
