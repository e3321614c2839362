import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';

import { filterItems } from '../../domain/navigation/search';
import type { SavedItem } from '../../domain/navigation/waypoint';
import { makeStyles, space } from '../../theme';
import { AppText } from '../atoms/AppText';
import { EmptyState } from '../molecules/EmptyState';
import { SearchField } from '../molecules/SearchField';

interface Props<Item> {
  items: Item[];
  isLoaded: boolean;
  renderItem: ListRenderItem<Item>;
  searchLabel: string;
  /** Above the search field. */
  header: ReactNode;
  /** Says how the rows are ordered. */
  caption?: string;
  emptyState: ReactElement;
}

/** A searchable list of waypoints or routes. */
export function SavedItemList<Item extends SavedItem>(props: Props<Item>) {
  const { items, isLoaded, renderItem, searchLabel, header, caption, emptyState } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => filterItems(items, deferredQuery), [items, deferredQuery]);

  function renderEmptyState(): ReactElement {
    if (!isLoaded) return <EmptyState icon="timer-sand" title={t('common.loading')} />;
    if (items.length === 0) return emptyState;
    return (
      <EmptyState icon="magnify" title={t('common.search.none')} body={t('common.search.advice')} />
    );
  }

  return (
    <FlatList
      tabIndex={0}
      data={matches}
      renderItem={renderItem}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.list}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {header}
          {items.length > 0 && (
            <SearchField label={searchLabel} value={query} onChange={setQuery} />
          )}
          {caption && matches.length > 0 ? <AppText kind="caption">{caption}</AppText> : null}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
    />
  );
}

const useStyles = makeStyles(() => ({
  list: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 760,
    gap: space.sm,
    padding: space.sm,
  },
  header: { gap: space.sm },
}));
