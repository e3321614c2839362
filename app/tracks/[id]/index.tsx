import { asRoute } from '../../../src/components/organisms/asRoute';
import { TrackScreen } from '../../../src/screens/tracks/TrackScreen';

export default asRoute(TrackScreen, 'TrackScreen');
