import { asRoute } from '../../src/components/organisms/asRoute';
import { TracksScreen } from '../../src/screens/tracks/TracksScreen';
import { withTrackDetail } from '../../src/screens/tracks/withTrackDetail';

export default asRoute(withTrackDetail(TracksScreen), 'TracksScreen');
