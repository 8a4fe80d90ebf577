import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAuth } from '../../hooks/useAuth';
import { useMe } from '../../hooks/useMe';
import { useWrite } from '../../hooks/useWrite';
import { useTranslation } from '../../locales';
import { ConfirmSheet, ListRow, SectionHeading, showToast } from '../ui';
import { OnlyManagerNotice } from './OnlyManagerNotice';

export function AccountSection() {
  const t = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const auth = useAuth();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const signOut = useWrite({ write: auth.signOut });
  const deletion = useWrite({
    write: auth.deleteAccount,
    onSuccess: () => showToast(t('settings.deleteAccount.done')),
  });

  function openDeletionSheet(): void {
    // The warning has to know of a manager who left since the last fetch.
    void me.refetch();
    setOpenSheet('deleteAccount');
  }

  return (
    <>
      <SectionHeading title={t('settings.accountHeading')} />
      <ListRow
        icon="shield-lock-outline"
        title={t('settings.stored.title')}
        chevron
        onPress={() => navigation.navigate('StoredData')}
      />
      <ListRow
        icon="logout"
        title={t('settings.signOut.action')}
        divider
        onPress={() => setOpenSheet('signOut')}
      />
      <ListRow
        icon="trash-can-outline"
        title={t('settings.deleteAccount.action')}
        titleColor="error"
        divider
        onPress={openDeletionSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'signOut'}
        onClose={closeSheet}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        write={signOut}
        onConfirm={() => signOut.submit()}
      />
      <ConfirmSheet
        visible={openSheet === 'deleteAccount'}
        onClose={closeSheet}
        title={t('settings.deleteAccount.title')}
        message={t('settings.deleteAccount.message')}
        confirmLabel={t('settings.deleteAccount.action')}
        write={deletion}
        onConfirm={() => deletion.submit()}
      >
        <OnlyManagerNotice />
      </ConfirmSheet>
    </>
  );
}
