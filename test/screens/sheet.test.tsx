import { renderApp } from '../support/renderApp';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createCellView, getCoastalCell, startChartHarness } from '../support/chartCache';
import { BAY, settle } from '../support/harness';
import { anchored } from '../unit/anchor/anchored';

const pressControl = (role, name) =>
  act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
    await settle();
  });

const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function acknowledgeAlarmWhileTyping() {
  const harness = await anchored({ radiusM: 20 });
  await harness.lie(1, 3);
  await renderApp(harness);
  await pressControl('tab', /Tracks/);
  await pressControl('radio', 'Waypoints');
  await pressControl('button', /New waypoint/);
  await typeText('Note', 'Soft mud');
  await act(() => harness.lie(25, 3));
  await pressControl('button', 'Acknowledge');
}

test('a sheet with typed text does not cover the Anchor tab after an alarm', async () => {
  await acknowledgeAlarmWhileTyping();
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('text typed before an alarm is there on return to its tab', async () => {
  await acknowledgeAlarmWhileTyping();
  await pressControl('tab', /Tracks/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Soft mud');
});

test('a form whose waypoint was deleted after an alarm saves it again', async () => {
  const harness = await anchored({ radiusM: 20 });
  const { id } = await harness.services.waypoints.addItem({ name: 'Cove', ...BAY });
  await harness.lie(1, 3);
  await renderApp(harness);
  await pressControl('tab', /Tracks/);
  await pressControl('radio', 'Waypoints');
  await pressControl('button', /^Cove/);
  await typeText('Note', 'Soft mud');
  await act(() => harness.lie(25, 3));
  await pressControl('button', 'Acknowledge');
  await act(async () => harness.services.waypoints.deleteItem(id));
  await pressControl('tab', /Tracks/);
  await pressControl('button', 'Save');
  expect(harness.state('waypoints').items).toMatchObject([{ id, name: 'Cove', note: 'Soft mud' }]);
});

test('a form on the Anchor tab closes for an alarm that rings under the MOB screen', async () => {
  const harness = await anchored({ radiusM: 20 });
  await harness.lie(1, 3);
  await renderApp(harness);
  await pressControl('tab', /Anchor/);
  await pressControl('button', /Adjust/);
  await pressControl('button', /^Radius 20/);
  await typeText('Radius (m)', '3');
  await act(async () => harness.services.mob.press());
  await act(() => harness.lie(25, 3));
  await act(async () => harness.services.mob.hide());
  await pressControl('button', 'Acknowledge');
  expect(screen.queryByDisplayValue('3')).toBeNull();
});

async function acknowledgeAlarmWhileRenamingArea() {
  const harness = await startChartHarness();
  const { anchor, chartCache } = harness.services;
  const view = createCellView(getCoastalCell(0));
  chartCache.pinArea(view);
  await harness.wait(5);
  await harness.sail(3, { sogKn: 0 });
  anchor.dropAnchor();
  anchor.setRadius(20);
  anchor.arm();
  await renderApp(harness);
  await pressControl('tab', /Chart/);
  await act(async () => chartCache.setSheetView(view));
  await pressControl('button', /^Rename/);
  await typeText('Name', 'Outer bay');
  await act(() => harness.sail(15));
  await pressControl('button', 'Acknowledge');
}

test('neither a form nor the sheet that opened it covers the Anchor tab after an alarm', async () => {
  await acknowledgeAlarmWhileRenamingArea();
  expect(screen.queryAllByRole('button', { name: 'Close' })).toEqual([]);
});

test('text typed in a form that a sheet opened is there on return to its tab', async () => {
  await acknowledgeAlarmWhileRenamingArea();
  await pressControl('tab', /Chart/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Outer bay');
});
