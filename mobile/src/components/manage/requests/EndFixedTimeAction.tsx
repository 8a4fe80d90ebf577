import { endFixedRequest } from '../../../api/fixedRequests';
import { useTranslation } from '../../../locales';
import { formatApartment } from '../../../utils/manageText';
import type { ButtonProps } from '../../ui/Button';
import { ConfirmedAction } from '../ConfirmedAction';

type EndFixedTimeActionProps = {
  requestId: string;
  apartmentLabel: string;
  buttonProps?: Partial<ButtonProps>;
  onEnded: () => void;
};

export function EndFixedTimeAction({
  requestId,
  apartmentLabel,
  buttonProps,
  onEnded,
}: EndFixedTimeActionProps) {
  const t = useTranslation();
  return (
    <ConfirmedAction
      label={t('bookings.fixed.end.action')}
      buttonProps={buttonProps}
      title={t('bookings.fixed.end.title')}
      message={t('manage.requests.endMessage', { apartment: formatApartment(apartmentLabel) })}
      write={() => endFixedRequest(requestId)}
      onSuccess={onEnded}
    />
  );
}
