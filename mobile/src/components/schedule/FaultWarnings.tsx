import { useState } from 'react';

import type { Schedule } from '../../api/types';
import { useTranslation } from '../../locales';
import { describeFaults } from '../../schedule/labels';
import { ListRow, Notice, Sheet, SheetContent } from '../ui';

/** More warnings than this would push the grid off the screen. */
const MAX_INLINE_WARNINGS = 2;

export function FaultWarnings({ schedule }: { schedule: Schedule }) {
  const t = useTranslation();
  const [isListOpen, setListOpen] = useState(false);
  const warnings = describeFaults(schedule);

  if (warnings.length <= MAX_INLINE_WARNINGS) {
    return warnings.map((warning, index) => <Notice key={index} message={warning} />);
  }
  const summary = t('schedule.faults.summary', { total: warnings.length });
  return (
    <>
      <Notice
        message={summary}
        action={{ label: t('schedule.faults.showAll'), onPress: () => setListOpen(true) }}
      />
      <Sheet visible={isListOpen} onClose={() => setListOpen(false)}>
        <SheetContent title={summary} description={t('schedule.faults.known')}>
          {warnings.map((warning, index) => (
            <ListRow key={index} icon="alert-outline" title={warning} divider={index > 0} />
          ))}
        </SheetContent>
      </Sheet>
    </>
  );
}
