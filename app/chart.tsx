import { asRoute } from '../src/components/organisms/asRoute';
import { ChartScreen } from '../src/screens/chart/ChartScreen';

export default asRoute(ChartScreen, 'ChartScreen');
