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
const DELETE_ALL_FROM = 4;

export function BearingList() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bearings } = useApp().services;
  const taken = useAppStore('bearings', (state) => state.taken);
  const [opened, setOpened] = useState<Bearing | null>(null);
  const [clearing, setClearing] = useState(false);
  const list = useRef<FlatList<Bearing>>(null);
  const [headerSize, onHeaderLayout] = useMeasured();
  const newestAt = taken[0]?.takenAt ?? '';
  const seenAt = useRef(newestAt);

  /** Scrolls the header away for a new bearing. Deleting or labelling one leaves the list still. */
  function revealNewBearing(): void {
    if (newestAt > seenAt.current) {
      list.current?.scrollToOffset({ offset: headerSize?.height ?? 0, animated: false });
    }
    seenAt.current = newestAt;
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
    taken.length >= DELETE_ALL_FROM ? (
      <Button
        icon="delete-sweep-outline"
        label={t('compass.bearings.deleteAll')}
        onPress={() => setClearing(true)}
      />
    ) : null;
  const empty = (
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
        ref={list}
        testID="bearings"
        tabIndex={0}
        data={taken}
        keyExtractor={(bearing) => bearing.id}
        renderItem={({ item }) => (
          <BearingRow bearing={item} onOpen={setOpened} onDelete={bearings.remove} />
        )}
        initialNumToRender={6}
        windowSize={5}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onContentSizeChange={revealNewBearing}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.rows}
      />
      {opened && <BearingSheet bearing={opened} onClose={() => setOpened(null)} />}
      {clearing && (
        <ConfirmSheet
          danger
          title={t('compass.bearings.deleteAllQuestion', { count: taken.length })}
          body={t('compass.bearings.deleteAllBody')}
          confirmLabel={t('compass.bearings.deleteAll')}
          onConfirm={bearings.removeAll}
          onClose={() => setClearing(false)}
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
