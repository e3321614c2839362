import { useFocusEffect } from 'expo-router';
import { memo, useCallback, useState, type ComponentType } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { createStore } from 'zustand/vanilla';

import { useApp } from '../../hooks/useApp';
import { InViewContext } from '../../hooks/useInView';
import { t } from '../../i18n';
import { Button } from '../atoms/Button';
import { EmptyState } from '../molecules/EmptyState';

export function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <EmptyState icon="alert-outline" title={t('common.crash.title')} body={t('common.crash.body')}>
      <Button
        kind="primary"
        icon="refresh"
        label={t('common.tryAgain')}
        onPress={() => resetErrorBoundary()}
      />
    </EmptyState>
  );
}

/** Gives a screen its own error boundary, and lets it rest while it is not on show. */
export function asRoute(screen: ComponentType): ComponentType {
  const Content = memo(screen);
  return function Route() {
    const { device, mob } = useApp().stores;
    const [inView] = useState(() => createStore(() => true as boolean));
    useFocusEffect(
      useCallback(() => {
        const updateInView = () =>
          inView.setState(device.getState().foreground && mob.getState().showing !== 'screen');
        updateInView();
        const subscriptions = [device.subscribe(updateInView), mob.subscribe(updateInView)];
        return () => {
          subscriptions.forEach((unsubscribe) => unsubscribe());
          inView.setState(false);
        };
      }, [device, mob, inView]),
    );
    return (
      <InViewContext value={inView}>
        <ErrorBoundary FallbackComponent={Crashed}>
          <Content />
        </ErrorBoundary>
      </InViewContext>
    );
  };
}
