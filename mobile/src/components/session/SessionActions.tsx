import type { Booking } from '../../api/types';
import { useCheckIn, type Session } from '../../hooks/useSession';
import { useTranslation } from '../../locales';
import { isCheckedIn } from '../../timers/sessionPhase';
import { getLocalTime } from '../../utils/calendar';
import { Button, WriteButton } from '../ui';
import { BackToScheduleButton } from './BackToScheduleButton';

/** The Check-out button only opens a sheet, and is disabled offline like the write behind it. */
const IDLE_WRITE = { isPending: false, error: null };

function CheckInButton({ booking, mode }: { booking: Booking; mode: 'check_in' | 'reclaim' }) {
  const t = useTranslation();
  const write = useCheckIn(booking.id);
  return (
    <WriteButton
      write={write}
      label={t(mode === 'reclaim' ? 'session.checkIn.reclaim' : 'session.checkIn.action')}
      offlineReason={t('session.checkIn.offline')}
      onPress={() => write.submit(mode)}
    />
  );
}

function MainButton({ session, onCheckOut }: { session: Session; onCheckOut: () => void }) {
  const t = useTranslation();

  const { booking, phase } = session;

  if (phase === 'upcoming') {
    const time = getLocalTime(booking.checkInOpensAt, booking.timezone);
    return <Button disabled label={t('session.checkIn.opensAt', { time })} onPress={() => {}} />;
  }
  if (phase === 'check_in_open' || session.canReclaim) {
    return <CheckInButton booking={booking} mode={session.canReclaim ? 'reclaim' : 'check_in'} />;
  }
  if (isCheckedIn(phase)) {
    return (
      <WriteButton
        write={IDLE_WRITE}
        variant={session.suggestedDryerId ? 'tonal' : 'filled'}
        label={t('session.checkOut.action')}
        offlineReason={t('session.checkOut.offline')}
        onPress={onCheckOut}
      />
    );
  }
  return <BackToScheduleButton />;
}

type SessionActionsProps = { session: Session; onCheckOut: () => void; onCancel: () => void };

export function SessionActions({ session, onCheckOut, onCancel }: SessionActionsProps) {
  const t = useTranslation();
  return (
    <>
      <MainButton session={session} onCheckOut={onCheckOut} />
      {session.canCancel && (
        <Button variant="destructiveText" label={t('session.cancel.action')} onPress={onCancel} />
      )}
    </>
  );
}
