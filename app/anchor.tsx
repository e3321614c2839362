export { AnchorRoute as default } from '../src/screens';
