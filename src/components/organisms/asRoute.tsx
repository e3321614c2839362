import { useFocusEffect } from 'expo-router';
import { memo, useCallback, useState, type ComponentType } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand/vanilla';

import { useApp } from '../../hooks/useApp';
import { InViewContext } from '../../hooks/useVisibility';
import { Button } from '../atoms/Button';
import { LoggingErrorBoundary } from '../LoggingErrorBoundary';
import { EmptyState } from '../molecules/EmptyState';

export function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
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

/**
 * Gives `screen` an error boundary that logs as `viewName`, and pauses the screen while its route is
 * unfocused or under the MOB screen.
 */
export function asRoute(screen: ComponentType, viewName: string): ComponentType {
  const Content = memo(screen);
  return function Route() {
    const { mob } = useApp().stores;
    const [inView] = useState(() => createStore<boolean>(() => true));
    useFocusEffect(
      useCallback(() => {
        const updateInView = () => inView.setState(mob.getState().showing !== 'screen');
        updateInView();
        const unsubscribe = mob.subscribe(updateInView);
        return () => {
          unsubscribe();
          inView.setState(false);
        };
      }, [mob, inView]),
    );
    return (
      <InViewContext value={inView}>
        <LoggingErrorBoundary viewName={viewName} FallbackComponent={Crashed}>
          <Content />
        </LoggingErrorBoundary>
      </InViewContext>
    );
  };
}
