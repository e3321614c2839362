import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/organisms/Screen';
import { SummarySheet } from '../history/SummarySheet';
import { PairSheet } from '../pairing/PairSheet';
import { BoatActions } from './BoatActions';
import { BoatPanel } from './BoatPanel';
import { ChangeQuestion } from './ChangeQuestion';
import { RemoveAnchorButton } from './RemoveAnchorButton';
import { useAreaEditor } from './useAreaEditor';

export function BoatScreen() {
  const { t } = useTranslation();
  const editor = useAreaEditor();
  const [isPairSheetOpen, setPairSheetOpen] = useState(false);
  const openPairSheet = () => setPairSheetOpen(true);

  return (
    <Screen
      title={t('common.tabs.anchor')}
      dock={<BoatActions editor={editor} onPair={openPairSheet} />}
    >
      <BoatPanel editor={editor} onPair={openPairSheet} />
      {isPairSheetOpen && <PairSheet onClose={() => setPairSheetOpen(false)} />}
      {editor.pendingChange && (
        <ChangeQuestion
          change={editor.pendingChange}
          onConfirm={editor.applyWithUndo}
          onClose={editor.closeQuestion}
        />
      )}
      <SummarySheet extraAction={<RemoveAnchorButton editor={editor} />} />
    </Screen>
  );
}
