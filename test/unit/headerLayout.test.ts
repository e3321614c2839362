import { getHeaderLayout } from '../../src/components/organisms/headerLayout';
import { createTheme } from '../../src/theme/theme';

const ALL_CHIPS = ['mob', 'watch', 'track'];

const getLayout = ({ widthPx, glove = false, ...content }) =>
  getHeaderLayout(
    { title: 'Instruments', chips: [], hasBackButton: false, isInSettings: false, ...content },
    widthPx,
    createTheme('day', 'phone', glove),
  );

test('a wide header shows the title and three one-line chips', () => {
  const layout = getLayout({ widthPx: 836, chips: ALL_CHIPS });
  expect(layout).toMatchObject({ hasTitle: true, isStacked: false });
});

test('the title stays on the narrowest phone while nothing runs', () => {
  expect(getLayout({ widthPx: 312, glove: true }).hasTitle).toBe(true);
});

test('two chips on a small phone displace only the title', () => {
  const layout = getLayout({ widthPx: 352, chips: ['watch', 'track'] });
  expect(layout).toMatchObject({ hasTitle: false, hasGpsText: true, hasThemeSwitch: true });
});

test('a tab keeps its Settings button with three chips in glove mode', () => {
  expect(getLayout({ widthPx: 312, glove: true, chips: ALL_CHIPS }).hasSettingsButton).toBe(true);
});
