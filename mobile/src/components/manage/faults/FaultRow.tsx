import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { joinLabels } from '../../../schedule/labels';
import { formatApartment, formatPastDate } from '../../../utils/manageText';
import { FaultStatusBadge } from '../../problems/FaultStatusBadge';
import { AppText, Icon, ListRow } from '../../ui';
import { RowBadges } from '../RowBadges';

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
  const origin = joinLabels(formatApartment(report.apartmentLabel), formatPastDate(report.date, timezone));
  return (
    <ListRow
      title={title}
      details={
        <>
          {report.description !== '' && (
            <AppText variant="value" numberOfLines={2}>
              {report.description}
            </AppText>
          )}
          <RowBadges>
            <FaultStatusBadge status={report.status} />
            <AppText variant="secondary" color="onSurfaceVariant">
              {origin}
            </AppText>
          </RowBadges>
        </>
      }
      trailing={hasPhoto && <Icon name="image-outline" size={20} />}
      accessibilityLabel={joinLabels(
        title,
        origin,
        hasPhoto && t('problems.photo.added'),
        t(`problems.status.${report.status}`),
      )}
      chevron
      divider={divider}
      onPress={onPress}
    />
  );
}
