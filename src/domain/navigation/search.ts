import { toScreen, type Viewport } from '../chart/camera';
import { distanceM, type LatLon } from '../geodesy';
import type { SavedItem } from './waypoint';

/** Letters that Unicode does not decompose, as people type them on another keyboard. */
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', ł: 'l', đ: 'd' };

/** Removes case, accents and apostrophes. */
const foldText = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’øæœßłđ]/g, (character) => PLAIN_LETTERS[character] ?? '');

/** `text` folded, and folded after writing ä, ö and ü as ae, oe and ue, as Germans type them. */
const listSpellings = (text: string): string[] => [
  ...new Set([foldText(text), foldText(text.normalize('NFD').replace(/([aou])\u0308/gi, '$1e'))]),
];

const searchTextCache = new WeakMap<SavedItem, string>();

function getSearchText(item: SavedItem): string {
  const text = searchTextCache.get(item) ?? listSpellings(`${item.name}\n${item.note}`).join('\n');
  searchTextCache.set(item, text);
  return text;
}

/** The items whose name and note hold every word of `query`. */
export function filterItems<Item extends SavedItem>(items: Item[], query: string): Item[] {
  const spellingsByWord = query.match(/\S+/g)?.map(listSpellings);
  if (!spellingsByWord) return items;
  return items.filter((item) =>
    spellingsByWord.every((spellings) =>
      spellings.some((word) => getSearchText(item).includes(word)),
    ),
  );
}

function sortByKey<Item>(items: Item[], getKey: (item: Item) => number | string): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ item }) => item);
}

/** Padding sorts "Mark 2" before "Mark 10". */
export const sortByName = <Item extends SavedItem>(items: Item[]): Item[] =>
  sortByKey(items, ({ name }) => foldText(name).replace(/\d+/g, (run) => run.padStart(9, '0')));

export const sortByDistance = <Item extends LatLon>(items: Item[], from: LatLon): Item[] =>
  sortByKey(items, (item) => distanceM(from, item));

/** The first of `formatName(1)`, `formatName(2)` and so on that no item has. */
export function findUnusedName(items: SavedItem[], formatName: (number: number) => string): string {
  const names = new Set(items.map(({ name }) => name));
  let number = 1;
  while (names.has(formatName(number))) number += 1;
  return formatName(number);
}

/** The index of the point drawn nearest to `touched` within `reachPx`, or -1. */
export function findTouchedIndex(
  points: readonly LatLon[],
  touched: LatLon,
  view: Viewport,
  reachPx: number,
): number {
  const touch = toScreen(view, touched);
  let nearest = { index: -1, offsetPx: reachPx };
  points.forEach((point, index) => {
    if (point.lat < view.bounds.south || point.lat > view.bounds.north) return;
    const { x, y } = toScreen(view, point);
    const offsetPx = Math.hypot(x - touch.x, y - touch.y);
    if (offsetPx <= nearest.offsetPx) nearest = { index, offsetPx };
  });
  return nearest.index;
}
