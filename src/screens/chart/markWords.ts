import { isBody, type Seamark } from '../../domain/seamarks/seamark';
import { t } from '../../i18n';
import { chart } from '../../i18n/en/chart';

const isIn = <Table extends object>(table: Table, key = ''): key is keyof Table & string =>
  Object.hasOwn(table, key);

/** OpenStreetMap's values are English words, so one that we have no words of our own for still reads. */
const spoken = (value: string) => value.replaceAll('_', ' ');

const sentence = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const isNamedByCategory = ({ kind }: Seamark) => kind === 'lateral' || kind === 'cardinal';

/** Such as "Starboard-hand buoy". */
export function kindText(mark: Seamark): string {
  const { kind, type, category, symbol } = mark;
  const form = t(type.startsWith('buoy') ? 'chart.forms.buoy' : 'chart.forms.beacon');
  if (isNamedByCategory(mark) && isIn(chart.categories, category))
    return t(`chart.categories.${category}`, { form });
  if (isIn(chart.symbols, symbol)) return t(`chart.symbols.${symbol}`);
  if (kind === 'other' || (kind === 'light' && isBody(symbol))) return sentence(spoken(type));
  return t(`chart.kinds.${kind}`, { form });
}

/** What else is known of a mark, one line a subject. */
export function detailLines(mark: Seamark): string[] {
  const { category, colours, lightHeightM, lightRangeNm, sectors, fogSignal, racon, note } = mark;
  const isCategoryInKindText =
    (isNamedByCategory(mark) && isIn(chart.categories, category)) || mark.symbol === 'mooringBuoy';
  const facts = [
    category && !isCategoryInKindText && spoken(category),
    colours?.replaceAll(';', '-'),
    lightHeightM && t('chart.card.lightHeight', { metres: lightHeightM }),
    lightRangeNm && t('chart.card.lightRange', { miles: lightRangeNm }),
    fogSignal && t('chart.card.fogSignal', { signal: spoken(fogSignal) }),
    racon !== undefined && t('chart.card.racon', { letter: racon }).trim(),
  ].flatMap((fact) => (fact ? sentence(fact) : []));
  return [facts.join(' · '), sectors && t('chart.card.sectors', { sectors }), note].flatMap(
    (line) => line || [],
  );
}
