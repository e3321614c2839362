import { ExpoRoot } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { App } from './createApp';
import { AppContext, useApp } from './hooks/useApp';
import { useAppStore } from './hooks/useAppStore';
import { useThemeName } from './hooks/useThemeName';
import { routes } from './routes';
import { FrameContext, ThemeContext } from './theme';
import { buildOf, createTheme, type Frame } from './theme/theme';

const SYSTEM_BARS = { day: 'dark', night: 'light', red: 'hidden' } as const;

function Themed({ frame, children }: { frame?: Frame; children: ReactNode }) {
  const { display } = useApp().adapters;
  const window = useWindowDimensions();
  const { width, height } = frame ?? window;
  const size = useMemo(() => ({ width, height }), [width, height]);
  const name = useThemeName();
  const build = buildOf(size);
  const glove = useAppStore('settings', (settings) => settings.gloveMode);
  const theme = useMemo(() => createTheme(name, build, glove), [name, build, glove]);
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

interface Props {
  app: App;
  /** The space that the app is given, where that is not the whole window. */
  frame?: Frame;
}

/** The whole user interface. It draws nothing until the stored theme is known. */
export function Root({ app, frame }: Props) {
  const [ready, setReady] = useState<App | null>(null);
  useEffect(() => void app.ready.then(() => setReady(app)), [app]);
  if (ready !== app) return null;
  return (
    <AppContext value={app}>
      <Themed frame={frame}>
        <ExpoRoot context={routes} />
      </Themed>
    </AppContext>
  );
}
