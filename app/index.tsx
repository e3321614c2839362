import { asRoute } from '../src/components/organisms/asRoute';
import { InstrumentsScreen } from '../src/screens/instruments/InstrumentsScreen';

export default asRoute(InstrumentsScreen, 'InstrumentsScreen');
