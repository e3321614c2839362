import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useReducer, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { createDeferredView, usePreloadViews } from '../components/deferred';
import { Crashed } from '../components/organisms/asRoute';
import { DoubleTapGuard } from '../components/organisms/DoubleTapGuard';
import { MobButton } from '../components/organisms/MobButton';
import { useAppStore } from '../hooks/useAppStore';
import { CoverContext } from '../hooks/useCovering';
import { makeStyles } from '../theme';
import { AlarmScreen } from './alarm/AlarmScreen';
import { MobLayer } from './mob/MobLayer';

const Toasts = createDeferredView((views) => views.Toasts);

/** Stacks the app's layers: tabs, sheets, an alarm or MOB, the MOB button, and toasts. */
export function AppShell({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [overlayCount, changeOverlayCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  const mobOnScreen = useAppStore('mob', (mob) => mob.showing === 'screen');
  const hasNotice = useAppStore('notice', ({ waiting }) => waiting.length > 0);
  usePreloadViews();

  return (
    <View style={styles.cockpit}>
      <CoverContext value={changeOverlayCount}>
        <PortalProvider shouldAddRootHost={false}>
          <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.tabs}>
            <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
          </View>
          <PortalHost name="root" />
          <DoubleTapGuard overlayCount={overlayCount} />
          {/* A person in the water comes first: the MOB screen shows an alarm as a strip. */}
          <ErrorBoundary FallbackComponent={Crashed}>
            {!mobOnScreen && <AlarmScreen />}
          </ErrorBoundary>
          <ErrorBoundary FallbackComponent={Crashed}>
            <MobLayer />
          </ErrorBoundary>
        </PortalProvider>
      </CoverContext>
      <MobButton />
      <ErrorBoundary fallback={null}>{hasNotice && <Toasts />}</ErrorBoundary>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cockpit: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  tabs: { flex: 1 },
}));
