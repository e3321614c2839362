import { expect, type Device } from '.';

/** The chart's stored record, with its first-use notice read. */
export const chartRecord = (data = {}) => ({
  chart: JSON.stringify({
    version: 1,
    data: { orientation: 'northUp', zoom: 13, pannedTo: null, noticeRead: true, ...data },
  }),
});

const getSurface = ({ page }: Device) =>
  page.getByTestId('chart-surface').filter({ visible: true });

/** Runs in the page, on the element of the chart on show. Its `map` is MapLibre's. */
export const onChart = (device: Device, run, arg?) => getSurface(device).evaluate(run, arg);

/** Waits until the chart is at rest and has drawn all that it can load. */
export const chartDrawn = (device: Device) =>
  expect
    .poll(() =>
      onChart(device, ({ map }) =>
        Boolean(map?.getLayer('hatch') && map.loaded() && !map.isMoving()),
      ),
    )
    .toBe(true);

/** The properties of what the layers whose ids start with a prefix have drawn. */
export const drawnBy = (device: Device, prefix: string) =>
  onChart(
    device,
    ({ map }, start) =>
      (map?.queryRenderedFeatures() ?? [])
        .filter(({ layer }) => layer.id.startsWith(start))
        .map(({ properties }) => properties),
    prefix,
  );

/** Where on the page a position is drawn. */
export const getPagePoint = (device: Device, position) =>
  onChart(
    device,
    (element, { lat, lon }) => {
      const { x, y } = element.map.project([lon, lat]);
      const { left, top } = element.getBoundingClientRect();
      return { x: left + x, y: top + y };
    },
    position,
  );

export async function pressAt(device: Device, position, { holdMs = 0 } = {}) {
  await chartDrawn(device);
  const { x, y } = await getPagePoint(device, position);
  await device.endDoubleTapInterval();
  await device.page.mouse.click(x, y, { delay: holdMs });
}

/** Whether the chart is the topmost element at each corner of the boat's symbol. */
export async function isBoatUncovered(device: Device) {
  await chartDrawn(device);
  await device.endDoubleTapInterval();
  const pixel = await getPagePoint(device, (await device.state('position')).fix);
  return onChart(
    device,
    (element, { x, y }) =>
      [-12, 12].every((dx) =>
        [-12, 12].every((dy) => element.contains(document.elementFromPoint(x + dx, y + dy))),
      ),
    pixel,
  );
}
