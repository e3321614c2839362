import { TabNavigator } from '../src/components/organisms/Navigators';
import { Cockpit } from '../src/screens/Cockpit';

export default function Layout() {
  return (
    <Cockpit>
      <TabNavigator />
    </Cockpit>
  );
}
