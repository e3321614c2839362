import { renderApp } from '../support/renderApp';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { destination } from '../../src/domain/geodesy';
import { reportBenchCounts } from '../native/benchCounts';
import { BAY, startHarness } from '../support/harness';

const FIX_COUNT = 20;
/** Half a metre per fix, so that some fixes change a distance or a coordinate and others do not. */
const SPEED_KN = 1;

const getText = (node) => (typeof node === 'string' ? node : node.children.map(getText).join(''));

/** The native views under `node`. A text and a status chip each count as one view. */
function listViews(node, isHidden = false) {
  if (typeof node === 'string') return [];
  const isNodeHidden = isHidden || node.props.focused === false;
  const view = { node, props: node.props, text: getText(node), isHidden: isNodeHidden };
  if (node.type === 'Text' || (node.type === 'View' && node.props.testID === 'status-chip'))
    return [view];
  const descendants = node.children.flatMap((child) => listViews(child, isNodeHidden));
  return typeof node.type === 'string' ? [view, ...descendants] : descendants;
}

/** Delivers fixes, and returns each render of a native view, which gives that view new props. */
async function recordRenders(harness) {
  const renders = [];
  let views = listViews(screen.UNSAFE_root);
  for (let index = 0; index < FIX_COUNT; index += 1) {
    const previousViews = new Map(views.map((view) => [view.node, view]));
    // The course and the speed vary, but by less than their readings show.
    await act(() => harness.sail(1, { sogKn: SPEED_KN + index / 1000, cogDeg: 90 + index / 100 }));
    views = listViews(screen.UNSAFE_root);
    for (const { node, props, text, isHidden } of views) {
      const previous = previousViews.get(node);
      if (props === previous?.props) continue;
      renders.push({ type: node.type, text, isHidden, isTextChanged: text !== previous?.text });
    }
  }
  return { renders, views };
}

let renders, views;

beforeAll(async () => {
  const harness = await startHarness();
  const { anchor, navigation, routes, tracks } = harness.services;
  tracks.startRecording();
  anchor.placeAnchor(BAY);
  anchor.setRadius(200);
  anchor.arm();
  const points = [BAY, destination(BAY, 90, 5000), destination(BAY, 80, 9000)];
  navigation.followRoute(routes.createItem({ name: 'East', points }));
  await harness.sail(60, { sogKn: SPEED_KN });

  await renderApp(harness);
  for (const name of ['Compass', 'Chart', 'Tracks', 'Anchor', 'Instruments']) {
    await act(async () => {
      fireEvent.press(screen.getByRole('tab', { name: new RegExp(`^${name}`) }));
    });
    await act(async () => {
      await harness.sail(1, { sogKn: SPEED_KN });
      jest.advanceTimersByTime(1000);
    });
  }
  ({ renders, views } = await recordRenders(harness));

  const countPerFix = (predicate) => renders.filter(predicate).length / FIX_COUNT;
  reportBenchCounts('renders', {
    changedTextCount: countPerFix(({ type, isTextChanged }) => type === 'Text' && isTextChanged),
    unchangedViewCount: countPerFix(({ isTextChanged }) => !isTextChanged),
    hiddenViewCount: countPerFix(({ isHidden }) => isHidden),
  });
});

test('a fix renders the readings whose text it changes', () => {
  const longitudes = renders.filter(({ type, text }) => type === 'Text' && /^122°.*W$/.test(text));
  expect(longitudes.length).toBeGreaterThan(FIX_COUNT / 4);
});

test('a fix renders no view on Instruments whose text stays the same', () => {
  expect(renders.filter(({ isTextChanged }) => !isTextChanged)).toEqual([]);
});

test('a fix renders nothing on a hidden tab', () => {
  expect(views.filter(({ isHidden }) => isHidden).length).toBeGreaterThan(100);
  expect(renders.filter(({ isHidden }) => isHidden)).toEqual([]);
});
