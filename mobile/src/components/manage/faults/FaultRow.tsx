import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { joinLabels } from '../../../schedule/labels';
import { formatApartment, formatPastDate } from '../../../utils/manageText';
import { FaultStatusBadge } from '../../problems/FaultStatusBadge';
import { Icon, ListRow } from '../../ui';

type FaultRowProps = {
  report: Schema['FaultReport'];
  title: string;
  timezone: string;
  divider: boolean;
  onPress: () => void;
};

export function FaultRow({ report, title, timezone, divider, onPress }: FaultRowProps) {
  const t = useTranslation();
  const hasPhoto = report.photoUrl !== undefined;
  const subtitle = joinLabels(formatApartment(report.apartmentLabel), formatPastDate(report.date, timezone));
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <>
          {hasPhoto && <Icon name="image-outline" size={20} />}
          <FaultStatusBadge status={report.status} />
        </>
      }
      accessibilityLabel={joinLabels(
        title,
        subtitle,
        hasPhoto && t('problems.photo.added'),
        t(`problems.status.${report.status}`),
      )}
      chevron
      divider={divider}
      onPress={onPress}
    />
  );
}
