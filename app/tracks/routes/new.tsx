import { asRoute } from '../../../src/components/organisms/asRoute';
import { NewRouteScreen } from '../../../src/screens/routes/RouteScreen';

export default asRoute(NewRouteScreen, 'NewRouteScreen');
