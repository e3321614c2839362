export const wrapGpx = (body: string) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">\n${body}\n</gpx>\n`;

/** Northward by 0.0001° (11.12 m) every 4 s, which is 5.4 kn. */
export function createTrackXml({ name = '', pointCount = 10, lon = -122.4, isTimed = true }) {
  const points = Array.from({ length: pointCount }, (_, index) => {
    const time = new Date(Date.UTC(2026, 4, 1, 17, 0, 4 * index)).toISOString();
    const lat = (37.8 + index / 10_000).toFixed(4);
    return `<trkpt lat="${lat}" lon="${lon}">${isTimed ? `<time>${time}</time>` : ''}</trkpt>`;
  });
  return `<trk><name>${name}</name><trkseg>\n${points.join('\n')}\n</trkseg></trk>`;
}

/** Two waypoints, one route of three points, and two tracks of ten. */
export const SAMPLE_ITEMS_XML = `<wpt lat="37.8687" lon="-122.4356"><name>Ayala Cove</name><desc>Mud &amp; sand</desc></wpt>
<wpt lat="37.8262" lon="-122.4228"><name><![CDATA[Île <⛵>]]></name></wpt>
<rte><name>Round Angel Island</name><rtept lat="37.85" lon="-122.44"><name>Start</name></rtept>
<rtept lat="37.87" lon="-122.45"/><rtept lat="37.88" lon="-122.42"/></rte>
${createTrackXml({ name: 'Delivery' })}
${createTrackXml({ name: 'Plotter track', lon: -122.41, isTimed: false })}`;

export const SAMPLE_GPX = wrapGpx(SAMPLE_ITEMS_XML);
