export { TrackRoute as default } from '../../../src/screens';
