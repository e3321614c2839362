export { StackNavigator as default } from '../../src/components/organisms/Navigators';
