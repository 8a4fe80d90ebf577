import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { sizes } from '../../../theme';
import { ChipField, SwitchRow } from '../../ui';

type BlockTimeFieldsProps = {
  slotTimes: Schema['SlotTime'][];
  isSingleDay: boolean;
  /** `null` stands for whole days. */
  times: Schema['SlotTime'] | null;
  onChange: (times: Schema['SlotTime'] | null) => void;
  error?: string;
};

/** Whole days, or a start and an end on the room's slot grid. */
export function BlockTimeFields({ slotTimes, isSingleDay, times, onChange, error }: BlockTimeFieldsProps) {
  const t = useTranslation();
  const startLabel = t(isSingleDay ? 'common.from' : 'manage.blocks.fromFirstDay');
  const endLabel = t(isSingleDay ? 'common.until' : 'manage.blocks.untilLastDay');
  const listOptions = (boundary: keyof Schema['SlotTime']) =>
    slotTimes.map((slot) => ({ value: slot[boundary], label: slot[boundary] }));

  /** On a single day, a start at or past the end selects the slot that begins there. */
  function changeStartTime(startTime: string, endTime: string): void {
    const slot = slotTimes.find((candidate) => candidate.startTime === startTime);
    onChange(slot && isSingleDay && endTime <= startTime ? slot : { startTime, endTime });
  }

  return (
    <>
      <SwitchRow
        title={t(isSingleDay ? 'common.wholeDay' : 'manage.blocks.wholeDays')}
        checked={times === null}
        onChange={(isWholeDay) => onChange(isWholeDay ? null : (slotTimes[0] ?? null))}
        divider
      />
      {times && (
        <>
          <ChipField
            minChipWidth={sizes.timeChip}
            label={startLabel}
            options={listOptions('startTime')}
            value={times.startTime}
            onChange={(startTime) => changeStartTime(startTime, times.endTime)}
          />

          <ChipField
            minChipWidth={sizes.timeChip}
            error={error}
            label={endLabel}
            options={listOptions('endTime')}
            value={times.endTime}
            onChange={(endTime) => onChange({ ...times, endTime })}
          />
        </>
      )}
    </>
  );
}
