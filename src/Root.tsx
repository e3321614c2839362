import { ExpoRoot } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppProvider } from './components/AppProvider';
import { createDoubleTapGuard, DoubleTapGuardContext } from './components/doubleTapGuard';
import type { App } from './createApp';
import { useApp } from './hooks/useApp';
import { useAppStore } from './hooks/useAppStore';
import { useThemeName } from './hooks/useThemeName';
import type { ClockPort } from './ports/clock';
import { routes } from './routes';
import { FrameContext, ThemeContext } from './theme';
import { buildOf, createTheme, type Frame } from './theme/theme';

const SYSTEM_BARS = { day: 'dark', night: 'light', red: 'hidden' } as const;

/** A constant element, because `ExpoRoot` remounts every screen when it renders again. */
const ROUTER = <ExpoRoot context={routes} />;

interface DisplayOverrides {
  /** The space that the app is given, where that is not the whole window. */
  frame?: Frame;
  /** The size of text, where that is not the system's. */
  fontScale?: number;
}

function ThemeProvider({ frame, fontScale, children }: DisplayOverrides & { children: ReactNode }) {
  const { display } = useApp().adapters;
  const window = useWindowDimensions();
  const { width, height } = frame ?? window;
  const size = useMemo(() => ({ width, height }), [width, height]);
  const name = useThemeName();
  const build = buildOf(size);
  const glove = useAppStore('settings', (settings) => settings.gloveMode);
  const textSize = fontScale ?? window.fontScale;
  const theme = useMemo(
    () => createTheme(name, build, glove, textSize),
    [name, build, glove, textSize],
  );
  useEffect(
    () => display.setSystemBars(SYSTEM_BARS[theme.name], theme.colors.background),
    [display, theme],
  );
  return (
    <FrameContext value={size}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </FrameContext>
  );
}

interface Props extends DisplayOverrides {
  app: App;
  /** Times double taps, where the app's own clock does not run in real time. */
  gestureClock?: ClockPort;
}

/** The whole user interface. It draws nothing until the stored theme is known. */
export function Root({ app, gestureClock = app.adapters.clock, ...displayOverrides }: Props) {
  const doubleTapGuard = useMemo(() => createDoubleTapGuard(gestureClock), [gestureClock]);
  const [readyApp, setReadyApp] = useState<App | null>(null);
  useEffect(() => {
    app.ready
      .then(() => setReadyApp(app))
      .catch(app.adapters.logger.createErrorHandler('screen', 'wait until app is ready'));
  }, [app]);
  if (readyApp !== app) return null;
  return (
    <AppProvider app={app}>
      <ThemeProvider {...displayOverrides}>
        <GestureHandlerRootView>
          <DoubleTapGuardContext value={doubleTapGuard}>{ROUTER}</DoubleTapGuardContext>
        </GestureHandlerRootView>
      </ThemeProvider>
    </AppProvider>
  );
}
