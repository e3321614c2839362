import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { ConfirmSheet } from '../../components/dialogs/ConfirmSheet';
import type { Bearing } from '../../domain/bearing';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useMeasured } from '../../hooks/useMeasured';
import { makeStyles, radius, space } from '../../theme';
import { BearingRow } from './BearingRow';
import { BearingSheet } from './BearingSheet';
import { BearingCaution } from './Cautions';

/** Fewer are as quickly swiped away. */
const MIN_DELETE_ALL_COUNT = 4;

export function BearingList() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bearings } = useApp().services;
  const taken = useAppStore('bearings', (state) => state.taken);
  const [editedBearing, setEditedBearing] = useState<Bearing | null>(null);
  const [isConfirmingDeleteAll, setConfirmingDeleteAll] = useState(false);
  const listRef = useRef<FlatList<Bearing>>(null);
  const [headerSize, onHeaderLayout] = useMeasured();
  const newestAt = taken[0]?.takenAt ?? '';
  const revealedAtRef = useRef(newestAt);

  /** Scrolls the header away for a new bearing. Deleting or labelling one leaves the list still. */
  function revealNewBearing(): void {
    if (newestAt > revealedAtRef.current) {
      listRef.current?.scrollToOffset({ offset: headerSize?.height ?? 0, animated: false });
    }
    revealedAtRef.current = newestAt;
  }

  const header = (
    <View onLayout={onHeaderLayout} style={styles.header}>
      <BearingCaution />
      <AppText kind="label" role="heading" style={styles.title}>
        {t('compass.bearings.title')}
      </AppText>
    </View>
  );
  const footer =
    taken.length >= MIN_DELETE_ALL_COUNT ? (
      <Button
        icon="delete-sweep-outline"
        label={t('compass.bearings.deleteAll')}
        onPress={() => setConfirmingDeleteAll(true)}
      />
    ) : null;
  const emptyState = (
    <View style={styles.empty}>
      <AppText kind="strong" center>
        {t('compass.bearings.empty')}
      </AppText>
      <AppText kind="caption" center>
        {t('compass.bearings.emptyBody')}
      </AppText>
    </View>
  );

  return (
    <View style={styles.list}>
      <FlatList
        ref={listRef}
        testID="bearings"
        tabIndex={0}
        data={taken}
        keyExtractor={(bearing) => bearing.id}
        renderItem={({ item }) => (
          <BearingRow bearing={item} onOpen={setEditedBearing} onDelete={bearings.remove} />
        )}
        initialNumToRender={6}
        windowSize={5}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onContentSizeChange={revealNewBearing}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.rows}
      />
      {editedBearing && (
        <BearingSheet bearing={editedBearing} onClose={() => setEditedBearing(null)} />
      )}
      {isConfirmingDeleteAll && (
        <ConfirmSheet
          danger
          title={t('compass.bearings.deleteAllQuestion', { count: taken.length })}
          body={t('compass.bearings.deleteAllBody')}
          confirmLabel={t('compass.bearings.deleteAll')}
          onConfirm={bearings.removeAll}
          onClose={() => setConfirmingDeleteAll(false)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { flex: 1 },
  rows: { flexGrow: 1 },
  header: { gap: space.sm, paddingBottom: space.sm },
  title: { paddingHorizontal: space.xs, paddingTop: 2 },
  empty: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xs,
    padding: space.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radius.card,
  },
}));
