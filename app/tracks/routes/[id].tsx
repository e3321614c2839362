import { asRoute } from '../../../src/components/organisms/asRoute';
import { RouteScreen } from '../../../src/screens/routes/RouteScreen';

export default asRoute(RouteScreen, 'RouteScreen');
