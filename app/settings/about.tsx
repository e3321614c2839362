export { AboutRoute as default } from '../../src/screens';
