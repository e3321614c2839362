import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { App } from '../createApp';
import { AppContext } from '../hooks/useApp';
import { i18n } from '../i18n';

/** Gives views `app` through `useApp`, and the catalogue through `useTranslation`. */
export function AppProvider({ app, children }: { app: App; children: ReactNode }) {
  return (
    <AppContext value={app}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </AppContext>
  );
}
