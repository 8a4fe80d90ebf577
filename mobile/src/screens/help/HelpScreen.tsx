import { useState } from 'react';

import { TabOrStackHeader } from '../../components/app/TabOrStackHeader';
import { FaqList } from '../../components/help/FaqList';
import { LaundryTips } from '../../components/help/LaundryTips';
import { ReportProblemRow } from '../../components/help/ReportProblemRow';
import { SupportForm } from '../../components/help/SupportForm';
import {
  EmptyState,
  ListRow,
  QueryContent,
  Screen,
  SearchField,
  SectionHeading,
  Sheet,
} from '../../components/ui';
import { useFaq } from '../../hooks/useFaq';
import { useTranslation } from '../../locales';
import { searchFaq } from '../../utils/textSearch';

export function HelpScreen() {
  const t = useTranslation();
  const faq = useFaq();
  const [query, setQuery] = useState('');
  const [isSupportOpen, setSupportOpen] = useState(false);
  const isSearching = query.trim() !== '';
  const matches = searchFaq(faq.data ?? [], query);
  const openSupport = () => setSupportOpen(true);
  const closeSupport = () => setSupportOpen(false);

  return (
    <Screen header={<TabOrStackHeader title={t('common.tabs.Help')} />} onRefresh={faq.refetch}>
      <SearchField label={t('help.search.label')} query={query} onChange={setQuery} />
      {!isSearching && (
        <>
          <ListRow
            icon="message-text-outline"
            avatarTone="primary"
            title={t('help.support.title')}
            subtitle={t('help.support.hint')}
            chevron
            onPress={openSupport}
          />
          <ReportProblemRow />
          <SectionHeading title={t('help.questions')} />
        </>
      )}
      <QueryContent query={faq}>
        {() =>
          isSearching && matches.length === 0 ? (
            <EmptyState
              icon="magnify"
              title={t('help.search.emptyTitle')}
              message={t('help.search.emptyMessage')}
              action={{ label: t('help.support.title'), onPress: openSupport }}
            />
          ) : (
            <FaqList entries={matches} />
          )
        }
      </QueryContent>
      {!isSearching && <LaundryTips />}
      <Sheet visible={isSupportOpen} onClose={closeSupport}>
        <SupportForm onClose={closeSupport} />
      </Sheet>
    </Screen>
  );
}
