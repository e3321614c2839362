import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { shortenName } from '../../presentation/navigation';
import { formatCount } from '../../presentation/numbers';
import { formatMiles } from '../../presentation/quantities';
import { IMPORT_KINDS, type ImportKind, type ImportSummary } from '../../store/importStore';

/** What a file adds, by kind. `children` are rows that come first. */
export function NewItemList({
  summary,
  title,
  children,
}: {
  summary: ImportSummary;
  title?: string;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const { newCounts, firstNames } = summary;
  const formatPoints = (count: number) =>
    t('transfer.import.points', { count, amount: formatCount(count) });
  const figures: Partial<Record<ImportKind, string>> = {
    routes: formatPoints(summary.routePointCount),
    tracks: t('transfer.import.trackFigures', {
      points: formatPoints(summary.trackPointCount),
      distance: formatMiles(summary.trackDistanceNm).text,
    }),
  };

  function formatHint(kind: ImportKind): string {
    const shownNames = firstNames[kind] ?? [];
    const names = shownNames.map(shortenName).join(', ');
    const hasMore = names !== '' && newCounts[kind] > shownNames.length;
    const lines = [hasMore ? t('transfer.import.moreNames', { names }) : names, figures[kind]];
    return lines.filter(Boolean).join('\n');
  }

  return (
    <Group title={title}>
      {children}
      {IMPORT_KINDS.filter((kind) => newCounts[kind] > 0).map((kind) => (
        <GroupRow
          key={kind}
          title={t(`transfer.kinds.${kind}`)}
          hint={formatHint(kind)}
          value={formatCount(newCounts[kind])}
        />
      ))}
    </Group>
  );
}

/** What is left out of a file, and why. */
export function SkippedItemList({ summary }: { summary: ImportSummary }) {
  const { t } = useTranslation();
  const { duplicateCounts, skipped } = summary;
  const createRow = (title: string, hint: string, count = 0) => ({ title, hint, count });
  const rows = [
    ...IMPORT_KINDS.map((kind) =>
      createRow(
        t(`transfer.kinds.${kind}`),
        t('transfer.skipped.duplicate'),
        duplicateCounts[kind],
      ),
    ),
    createRow(t('transfer.kinds.tracks'), t('transfer.skipped.empty'), skipped?.emptyTracks),
    createRow(t('transfer.kinds.routes'), t('transfer.skipped.empty'), skipped?.emptyRoutes),
    createRow(
      t('transfer.skipped.points'),
      t('transfer.skipped.invalidPosition'),
      skipped?.invalidPositions,
    ),
    createRow(
      t('transfer.skipped.times'),
      t('transfer.skipped.invalidTime'),
      skipped?.invalidTimes,
    ),
  ].filter(({ count }) => count > 0);
  if (rows.length === 0) return null;

  return (
    <Group title={t('transfer.skipped.title')}>
      {rows.map(({ title, hint, count }) => (
        <GroupRow key={title + hint} title={title} hint={hint} value={formatCount(count)} />
      ))}
    </Group>
  );
}
