import { asRoute } from '../src/components/organisms/asRoute';
import { ChartScreen } from '../src/screens/chart/ChartScreen';
import { withInstrumentPanel } from '../src/screens/instruments/withInstrumentPanel';

export default asRoute(withInstrumentPanel(ChartScreen), 'ChartScreen');
