export { TracksRoute as default } from '../../src/screens';
