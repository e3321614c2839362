import { asRoute } from '../../src/components/organisms/asRoute';
import { AboutScreen } from '../../src/screens/settings/AboutScreen';

export default asRoute(AboutScreen, 'AboutScreen');
