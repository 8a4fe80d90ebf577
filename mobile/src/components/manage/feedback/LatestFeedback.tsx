import { useNavigation } from '@react-navigation/native';

import { useLatestFeedback } from '../../../hooks/useManageQueries';
import { useMemberships } from '../../../hooks/useMe';
import { useTranslation } from '../../../locales';
import { joinLabels } from '../../../utils/format';
import { formatPastDate } from '../../../utils/manageText';
import { SectionHeading } from '../../ui';
import { FeedbackRow } from './FeedbackRow';

/** The newest feedback of all buildings. It renders nothing until there is some. */
export function LatestFeedback() {
  const t = useTranslation();
  const navigation = useNavigation();
  const memberships = useMemberships();
  const entries = useLatestFeedback().data?.items ?? [];
  if (entries.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('manage.feedback.latest')} />
      {entries.map((feedback, index) => {
        const { buildingId } = feedback;
        const timezone = memberships.find((membership) => membership.buildingId === buildingId)?.timezone;
        return (
          <FeedbackRow
            key={feedback.id}
            feedback={feedback}
            origin={joinLabels(feedback.buildingName, timezone && formatPastDate(feedback.date, timezone))}
            divider={index > 0}
            onPress={() => navigation.navigate('ManageFeedback', { buildingId })}
          />
        );
      })}
    </>
  );
}
