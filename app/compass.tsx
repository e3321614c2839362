import { asRoute } from '../src/components/organisms/asRoute';
import { CompassScreen } from '../src/screens/compass/CompassScreen';

export default asRoute(CompassScreen, 'CompassScreen');
