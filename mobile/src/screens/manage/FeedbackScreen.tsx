import { AverageRating } from '../../components/manage/feedback/AverageRating';
import { FeedbackRow } from '../../components/manage/feedback/FeedbackRow';
import type { ManageScreenProps } from '../../components/manage/withManagerMembership';
import { EmptyState, ListScreen, StackHeader } from '../../components/ui';
import { useBuildingFeedback } from '../../hooks/useManageQueries';
import { useTranslation } from '../../locales';
import { joinLabels } from '../../utils/format';
import { formatApartment, formatPastDate } from '../../utils/manageText';

export function FeedbackScreen({ membership }: ManageScreenProps<'ManageFeedback'>) {
  const t = useTranslation();
  const feedback = useBuildingFeedback(membership.buildingId);
  return (
    <ListScreen
      header={<StackHeader title={t('manage.feedback.title')} subtitle={membership.buildingName} />}
      query={feedback}
      listHeader={<AverageRating entries={feedback.firstPage?.items ?? []} />}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <FeedbackRow
          feedback={item}
          origin={joinLabels(
            formatApartment(item.apartmentLabel),
            item.roomName,
            formatPastDate(item.date, membership.timezone),
          )}
          divider={index > 0}
        />
      )}
      emptyState={
        <EmptyState
          icon="star-outline"
          title={t('manage.feedback.empty')}
          message={t('manage.feedback.emptyHint')}
        />
      }
    />
  );
}
