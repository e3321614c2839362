export { StackNavigator as default } from '../../src/components/organisms/Navigators';

export const unstable_settings = { anchor: 'index' };
