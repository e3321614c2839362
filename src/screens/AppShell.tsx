import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useReducer, type ReactNode } from 'react';
import { View } from 'react-native';

import { LoggingErrorBoundary } from '../components/LoggingErrorBoundary';
import { Crashed } from '../components/organisms/asRoute';
import { DoubleTapGuard } from '../components/organisms/DoubleTapGuard';
import { MobButton } from '../components/organisms/MobButton';
import { Toasts } from '../components/organisms/Toasts';
import { useAppStore } from '../hooks/useAppStore';
import { CoverContext } from '../hooks/useCovering';
import { makeStyles } from '../theme';
import { AlarmScreen } from './alarm/AlarmScreen';
import { MobLayer } from './mob/MobLayer';
import { LongGapSheet } from './tracks/LongGapSheet';

/** Stacks the app's layers: tabs, sheets, an alarm or MOB, the MOB button, and toasts. */
export function AppShell({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [overlayCount, changeOverlayCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  const mobOnScreen = useAppStore('mob', (mob) => mob.showing === 'screen');

  return (
    <View style={styles.shell}>
      <CoverContext value={changeOverlayCount}>
        <PortalProvider shouldAddRootHost={false}>
          <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.tabs}>
            <LoggingErrorBoundary viewName="TabNavigator" FallbackComponent={Crashed}>
              {children}
            </LoggingErrorBoundary>
          </View>
          <LoggingErrorBoundary viewName="LongGapSheet" fallback={null}>
            <LongGapSheet />
          </LoggingErrorBoundary>
          <PortalHost name="root" />
          <DoubleTapGuard overlayCount={overlayCount} />
          {/* A person in the water comes first: the MOB screen shows an alarm as a strip. */}
          <LoggingErrorBoundary viewName="AlarmScreen" FallbackComponent={Crashed}>
            {!mobOnScreen && <AlarmScreen />}
          </LoggingErrorBoundary>
          <LoggingErrorBoundary viewName="MobLayer" FallbackComponent={Crashed}>
            <MobLayer />
          </LoggingErrorBoundary>
        </PortalProvider>
      </CoverContext>
      <MobButton />
      <LoggingErrorBoundary viewName="Toasts" fallback={null}>
        <Toasts />
      </LoggingErrorBoundary>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  shell: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  tabs: { flex: 1 },
}));
