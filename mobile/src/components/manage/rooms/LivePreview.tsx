import { hasErrorCode } from '../../../api/apiError';
import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { formatDuration } from '../../../utils/format';
import { FieldStack, Notice, RetryNotice, Skeleton, SkeletonBlock, type QueryState } from '../../ui';
import { SlotPreview } from './SlotPreview';

/** The server's refusals of opening hours, which the form shows at a field. */
export function isOpeningHoursError(error: unknown): boolean {
  return hasErrorCode(error, 'closes_before_opening', 'slot_longer_than_day');
}

type LivePreviewProps = { query: QueryState<Schema['RoomPreview']>; openDayCount: number };

/** The slots of the unsaved settings, and what these do to existing bookings. */
export function LivePreview({ query: { data, error, refetch }, openDayCount }: LivePreviewProps) {
  const t = useTranslation();
  if (isOpeningHoursError(error)) return <SlotPreview slotTimes={[]} openDayCount={openDayCount} />;
  if (error) return <RetryNotice message={t('manage.rooms.previewFailed')} onRetry={refetch} />;
  if (!data) {
    return (
      <Skeleton>
        <SkeletonBlock height={200} />
      </Skeleton>
    );
  }

  const { slotTimes, unusedMinutes, misfitBookingCount, misfitFixedTimeCount } = data;
  return (
    <FieldStack>
      {misfitBookingCount > 0 && (
        <Notice message={t('manage.rooms.misfitBookings', { count: misfitBookingCount })} />
      )}
      {misfitFixedTimeCount > 0 && (
        <Notice message={t('manage.rooms.misfitFixedTimes', { count: misfitFixedTimeCount })} />
      )}
      <SlotPreview slotTimes={slotTimes} openDayCount={openDayCount} />
      {unusedMinutes > 0 && (
        <Notice
          tone="neutral"
          message={t('manage.rooms.unused', { duration: formatDuration(unusedMinutes) })}
        />
      )}
    </FieldStack>
  );
}
