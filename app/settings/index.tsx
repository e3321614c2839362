import { asRoute } from '../../src/components/organisms/asRoute';
import { SettingsScreen } from '../../src/screens/settings/SettingsScreen';

export default asRoute(SettingsScreen, 'SettingsScreen');
