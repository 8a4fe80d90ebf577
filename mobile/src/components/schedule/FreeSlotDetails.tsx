import type { Write } from '../../hooks/useWrite';
import { useTranslation } from '../../locales';
import { describeAppliances, describeFaults, formatUsage, formatWeekRange } from '../../schedule/labels';
import { hasSlotStarted } from '../../schedule/slots';
import { getLocalTime, MINUTE_MS } from '../../utils/calendar';
import { formatDuration } from '../../utils/format';
import { ListRow, WriteButton } from '../ui';
import { useGridLayout } from './gridLayout';
import { SlotSheetContent, type SlotDetailsProps } from './SlotSheetContent';
import { UsageMeter } from './UsageMeter';

export function FreeSlotDetails({
  membership,
  roomName,
  schedule,
  slot,
  now,
  write,
}: SlotDetailsProps & { write: Write }) {
  const t = useTranslation();
  const { fitsGrid } = useGridLayout();
  const hasStarted = hasSlotStarted(slot, now);
  const [firstWarning, ...furtherWarnings] = describeFaults(schedule);
  const warning =
    furtherWarnings.length > 0
      ? t('schedule.faults.summary', { total: furtherWarnings.length + 1 })
      : firstWarning;
  const remainingTime = formatDuration(Math.round((Date.parse(slot.end) - now) / MINUTE_MS));
  const checkInDeadline = getLocalTime(slot.checkInClosesAt, membership.timezone);

  return (
    <SlotSheetContent
      slot={slot}
      footer={
        <WriteButton
          write={write}
          label={t(hasStarted ? 'schedule.book.confirmStarted' : 'schedule.book.confirm')}
          onPress={() => write.submit()}
        />
      }
    >
      <ListRow
        icon="washing-machine"
        title={roomName}
        subtitle={warning ?? describeAppliances(schedule)}
        subtitleColor={warning ? 'warning' : undefined}
      />
      <ListRow
        divider
        icon="scale-balance"
        title={formatUsage(schedule.usage)}
        subtitle={t('schedule.book.usageScope', { week: formatWeekRange(schedule.week) })}
        trailing={fitsGrid && <UsageMeter usage={schedule.usage} />}
      />
      <ListRow
        divider
        icon="clock-check-outline"
        title={
          hasStarted
            ? t('schedule.book.started', { duration: remainingTime })
            : t('schedule.book.deadline', { time: checkInDeadline })
        }
        subtitle={t(hasStarted ? 'schedule.book.startedHint' : 'schedule.book.deadlineHint')}
      />
    </SlotSheetContent>
  );
}
