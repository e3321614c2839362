import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Screen } from '../../components/organisms/Screen';
import { findUnusedName } from '../../domain/navigation/search';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { RouteDetail } from './RouteDetail';

const useStoredRoute = (id: string) =>
  useAppStore('routes', ({ items }) => items.find((route) => route.id === id));

export function NewRouteScreen() {
  const { t } = useTranslation();
  const { services, stores } = useApp();
  const [blankRoute] = useState(() => {
    const formatName = (number: number) => t('routes.defaultName', { number });
    const name = findUnusedName(stores.routes.getState().items, formatName);
    return services.routes.createItem({ name, points: [] });
  });
  return <RouteDetail route={useStoredRoute(blankRoute.id) ?? blankRoute} />;
}

export function RouteScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const route = useStoredRoute(id);
  const isLoaded = useAppStore('routes', (routes) => routes.isLoaded);
  if (route) return <RouteDetail key={id} route={route} />;
  return (
    <Screen title={t('routes.route')} back="/tracks">
      <EmptyState icon="vector-polyline" title={t(isLoaded ? 'routes.gone' : 'common.loading')}>
        <Button label={t('routes.backToList')} onPress={() => router.dismissTo('/tracks')} />
      </EmptyState>
    </Screen>
  );
}
