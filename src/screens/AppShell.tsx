import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useContext, useReducer, type ReactNode } from 'react';
import { View } from 'react-native';

import { DoubleTapGuardContext } from '../components/doubleTapGuard';
import { LoggingErrorBoundary } from '../components/LoggingErrorBoundary';
import { Crashed } from '../components/organisms/asRoute';
import { DoubleTapShield } from '../components/organisms/DoubleTapShield';
import { MobButton } from '../components/organisms/MobButton';
import { Toasts } from '../components/organisms/Toasts';
import { useAppStore } from '../hooks/useAppStore';
import { CoverContext } from '../hooks/useCovering';
import { makeStyles } from '../theme';
import { AlarmScreen } from './alarm/AlarmScreen';
import { MobLayer } from './mob/MobLayer';
import { LongGapSheet } from './tracks/LongGapSheet';
import { TransferLayer } from './transfer/TransferLayer';

/** Stacks the app's layers: tabs, sheets, an alarm or MOB, toasts, and the MOB button over all. */
export function AppShell({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [overlayCount, changeOverlayCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  const doubleTapGuard = useContext(DoubleTapGuardContext);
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
          <LoggingErrorBoundary viewName="TransferLayer" fallback={null}>
            <TransferLayer />
          </LoggingErrorBoundary>
          <PortalHost name="root" />
          {/* A person in the water comes first: the MOB screen shows an alarm as a strip. */}
          <LoggingErrorBoundary viewName="AlarmScreen" FallbackComponent={Crashed}>
            {!mobOnScreen && <AlarmScreen />}
          </LoggingErrorBoundary>
          <LoggingErrorBoundary viewName="MobLayer" FallbackComponent={Crashed}>
            <MobLayer />
          </LoggingErrorBoundary>
        </PortalProvider>
      </CoverContext>
      <LoggingErrorBoundary viewName="Toasts" fallback={null}>
        <Toasts />
      </LoggingErrorBoundary>
      {doubleTapGuard && <DoubleTapShield guard={doubleTapGuard} />}
      <MobButton />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  shell: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  tabs: { flex: 1 },
}));
