import { TabNavigator } from '../src/components/organisms/Navigators';
import { AppShell } from '../src/screens/AppShell';

export default function Layout() {
  return (
    <AppShell>
      <TabNavigator />
    </AppShell>
  );
}
