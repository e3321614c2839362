import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '../../components/organisms/Screen';

/** A scrolling page with Back in its header. */
export function SettingsPage(page: { title: string; back: Href; children: ReactNode }) {
  return <Screen {...page} inSettings layout="scroll" />;
}
