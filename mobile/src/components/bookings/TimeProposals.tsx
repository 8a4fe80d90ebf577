import type { Room } from '../../api/types';
import { useTranslation } from '../../locales';
import {
  getOpeningRange,
  listProposedDurations,
  moveRange,
  type MinuteRange,
} from '../../schedule/fixedTimes';
import { convertTimeToMinutes } from '../../utils/calendar';
import { formatDuration } from '../../utils/format';
import { ChipGroup } from '../ui';
import { ChipSection } from './ChipSection';
import { FormSection } from './FormSection';

const TIME_CHIP_WIDTH = 60;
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
      <ChipSection
        minChipWidth={TIME_CHIP_WIDTH}
        title={t('bookings.form.start')}
        options={room.slotTimes.map(({ startTime }) => ({
          value: convertTimeToMinutes(startTime),
          label: startTime,
        }))}
        value={range?.start}
        onChange={(newStart) => onChange(moveRange(room, range, newStart))}
      />
      <FormSection title={t('bookings.form.duration')}>
        <ChipGroup<number | typeof WHOLE_DAY>
          label={t('bookings.form.duration')}
          options={[
            ...durations.map((minutes) => ({ value: minutes, label: formatDuration(minutes) })),
            { value: WHOLE_DAY, label: t('bookings.form.wholeDay') },
          ]}
          value={isWholeDay ? WHOLE_DAY : range && range.end - range.start}
          onChange={(duration) =>
            onChange(duration === WHOLE_DAY ? opening : { start, end: start + duration })
          }
        />
      </FormSection>
    </>
  );
}
