import { router } from 'expo-router';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '../../components/atoms/AppIcon';
import { AppPressable } from '../../components/atoms/AppPressable';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { EmptyState } from '../../components/molecules/EmptyState';
import { SavedItemList } from '../../components/organisms/SavedItemList';
import { Screen } from '../../components/organisms/Screen';
import type { Route } from '../../domain/navigation/route';
import { useAppStore } from '../../hooks/useAppStore';
import { makeStyles, radius, space } from '../../theme';
import { ImportButton } from '../transfer/ImportButton';
import { RouteSummary } from './RouteSummary';
import { useIsFollowed } from './useIsFollowed';

const RouteRow = memo(function RouteRow({ route }: { route: Route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFollowed = useIsFollowed(route.id);
  const openRoute = () =>
    router.navigate({ pathname: '/tracks/routes/[id]', params: { id: route.id } });
  return (
    <AppPressable testID="route-row" onPress={openRoute} style={styles.row}>
      <View style={styles.text}>
        <AppText kind="strong">{route.name}</AppText>
        <RouteSummary points={route.points} />
      </View>
      {isFollowed && (
        <AppText kind="small" color="good">
          {t('routes.following')}
        </AppText>
      )}
      <AppIcon name="chevron-right" color="secondary" />
    </AppPressable>
  );
});

const renderRow = ({ item }: { item: Route }) => <RouteRow route={item} />;

const openNewRoute = () => router.navigate('/tracks/routes/new');

export function RoutesScreen({ listSwitch }: { listSwitch: ReactNode }) {
  const { t } = useTranslation();
  const { items, isLoaded } = useAppStore('routes', (state) => state);
  const newestFirst = useMemo(() => [...items].reverse(), [items]);
  return (
    <Screen
      title={t('routes.title')}
      dock={
        <Button grow kind="primary" icon="plus" label={t('routes.new')} onPress={openNewRoute} />
      }
    >
      <SavedItemList
        items={newestFirst}
        isLoaded={isLoaded}
        renderItem={renderRow}
        header={listSwitch}
        searchLabel={t('routes.search')}
        emptyState={
          <EmptyState
            icon="vector-polyline"
            title={t('routes.empty.title')}
            body={t('routes.empty.body')}
          >
            <ImportButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
