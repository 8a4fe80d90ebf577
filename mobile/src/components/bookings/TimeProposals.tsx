import type { Room } from '../../api/types';
import { useTranslation } from '../../locales';
import {
  getOpeningRange,
  listProposedDurations,
  moveRange,
  type MinuteRange,
} from '../../schedule/fixedTimes';
import { sizes } from '../../theme';
import { convertTimeToMinutes } from '../../utils/calendar';
import { formatDuration } from '../../utils/format';
import { ChipField } from '../ui';

const DURATION_CHIP_WIDTH = 108;
const WHOLE_DAY = 'wholeDay';

type TimeProposalsProps = { room: Room; range: MinuteRange | null; onChange: (range: MinuteRange) => void };

/** Starts and durations on the room's slot grid. */
export function TimeProposals({ room, range, onChange }: TimeProposalsProps) {
  const t = useTranslation();
  const opening = getOpeningRange(room);
  const start = range?.start ?? opening.start;
  const dayMinutes = opening.end - opening.start;
  const isWholeDay = range?.start === opening.start && range.end === opening.end;
  const durations = listProposedDurations(room, start).filter((minutes) => minutes < dayMinutes);

  return (
    <>
      <ChipField
        minChipWidth={sizes.timeChip}
        label={t('bookings.form.start')}
        options={room.slotTimes.map(({ startTime }) => ({
          value: convertTimeToMinutes(startTime),
          label: startTime,
        }))}
        value={range?.start}
        onChange={(newStart) => onChange(moveRange(room, range, newStart))}
      />
      <ChipField<number | typeof WHOLE_DAY>
        minChipWidth={DURATION_CHIP_WIDTH}
        label={t('bookings.form.duration')}
        options={[
          ...durations.map((minutes) => ({ value: minutes, label: formatDuration(minutes) })),
          { value: WHOLE_DAY, label: t('common.wholeDay') },
        ]}
        value={isWholeDay ? WHOLE_DAY : range && range.end - range.start}
        onChange={(duration) => onChange(duration === WHOLE_DAY ? opening : { start, end: start + duration })}
      />
    </>
  );
}
