import type { Feature } from 'geojson';

type Name = [name: string, lat: number, lon: number, kind: string, rank: number];

const PLACES: Name[] = [
  ['San Francisco', 37.779, -122.419, 'city', 5],
  ['Oakland', 37.805, -122.271, 'city', 8],
  ['Berkeley', 37.871, -122.273, 'city', 10],
  ['Richmond', 37.936, -122.348, 'city', 10],
  ['Vallejo', 38.104, -122.257, 'city', 10],
  ['San Mateo', 37.563, -122.326, 'city', 10],
  ['Alameda', 37.765, -122.242, 'town', 11],
  ['San Rafael', 37.974, -122.531, 'town', 11],
  ['Redwood City', 37.485, -122.236, 'town', 11],
  ['Half Moon Bay', 37.464, -122.429, 'town', 12],
  ['Pacifica', 37.614, -122.487, 'town', 12],
  ['Sausalito', 37.859, -122.488, 'town', 12],
  ['Tiburon', 37.877, -122.457, 'town', 13],
  ['Bolinas', 37.909, -122.69, 'village', 14],
  ['Los Angeles', 34.054, -118.243, 'city', 4],
  ['San Diego', 32.716, -117.161, 'city', 6],
  ['Seattle', 47.604, -122.33, 'city', 5],
  ['Honolulu', 21.307, -157.858, 'city', 6],
];

const NATURAL: Name[] = [
  ['North Pacific Ocean', 33, -140, 'ocean', 0],
  ['Gulf of the Farallones', 37.74, -122.72, 'bay', 2],
  ['San Francisco Bay', 37.69, -122.3, 'bay', 2],
  ['San Pablo Bay', 38.06, -122.39, 'bay', 4],
  ['Golden Gate', 37.812, -122.495, 'bay', 6],
  ['Richardson Bay', 37.876, -122.487, 'bay', 8],
  ['Raccoon Strait', 37.87, -122.443, 'bay', 10],
  ['Angel Island', 37.861, -122.431, 'landform', 8],
  ['Treasure Island', 37.824, -122.371, 'landform', 8],
  ['Alcatraz Island', 37.8267, -122.4228, 'landform', 10],
];

const createLabel = ([name, lat, lon]: Name, fields: object): Feature => ({
  type: 'Feature',
  properties: { name, name_en: name, filterrank: 1, worldview: 'all', ...fields },
  geometry: { type: 'Point', coordinates: [lon, lat] },
});

/** A few names, roughly placed, with the fields of Mapbox Streets v8. */
export const NAME_LAYERS = {
  place_label: PLACES.map((place) =>
    createLabel(place, { class: 'settlement', type: place[3], symbolrank: place[4] }),
  ),
  natural_label: NATURAL.map((place) =>
    createLabel(place, { class: place[3], sizerank: place[4] }),
  ),
};
