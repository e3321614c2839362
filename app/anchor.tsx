import { asRoute } from '../src/components/organisms/asRoute';
import { AnchorScreen } from '../src/screens/anchor/AnchorScreen';

export default asRoute(AnchorScreen, 'AnchorScreen');
