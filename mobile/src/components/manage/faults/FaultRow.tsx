import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { joinLabels } from '../../../utils/format';
import { formatApartment, formatPastDate } from '../../../utils/manageText';
import { getFaultBadge } from '../../problems/faultBadge';
import { AppText, Icon, ListRow } from '../../ui';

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
  const badge = getFaultBadge(report.status);
  const origin = joinLabels(formatApartment(report.apartmentLabel), formatPastDate(report.date, timezone));
  return (
    <ListRow
      title={title}
      subtitle={origin}
      details={
        report.description !== '' && (
          <AppText variant="value" numberOfLines={2}>
            {report.description}
          </AppText>
        )
      }
      badges={[badge]}
      trailing={hasPhoto && <Icon name="image-outline" size={20} />}
      accessibilityLabel={joinLabels(title, origin, hasPhoto && t('problems.photo.added'), badge.label)}
      chevron
      divider={divider}
      onPress={onPress}
    />
  );
}
