import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { capitalize, joinLabels } from '../../../utils/format';
import { ListRow, StatusBadge } from '../../ui';

/** A rating up to this value gets the warning tone. */
const MAX_POOR_RATING = 2;

type FeedbackRowProps = {
  feedback: Schema['Feedback'];
  /** Says where and when. */
  origin: string;
  divider: boolean;
  onPress?: () => void;
};

export function FeedbackRow({ feedback, origin, ...rowProps }: FeedbackRowProps) {
  const t = useTranslation();
  const { rating, comment, roomClean, machinesEmptied } = feedback;
  const title = comment || t('manage.feedback.noComment');
  const omissions = joinLabels(
    !roomClean && t('manage.feedback.roomNotClean'),
    !machinesEmptied && t('manage.feedback.machinesNotEmptied'),
  );
  return (
    <ListRow
      {...rowProps}
      leading={
        <StatusBadge
          label={String(rating)}
          icon="star"
          tone={rating > MAX_POOR_RATING ? 'primary' : 'warning'}
        />
      }
      title={title}
      titleColor={comment ? 'onSurface' : 'onSurfaceVariant'}
      subtitle={omissions ? `${origin}\n${capitalize(omissions)}` : origin}
      accessibilityLabel={joinLabels(t('manage.feedback.rating', { rating }), title, origin, omissions)}
    />
  );
}
