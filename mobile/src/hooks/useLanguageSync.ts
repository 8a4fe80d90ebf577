import { useEffect, useEffectEvent } from 'react';

import { useLanguageStore } from '../context/languageStore';
import { useIsOnline } from '../context/networkStore';
import { useMe, useUpdateMe } from './useMe';

/** Saves a language chosen on this phone to the account, and otherwise follows the account's. */
export function useLanguageSync(): void {
  const { language, isUnsaved } = useLanguageStore();
  const accountLanguage = useMe().data?.language;
  const isOnline = useIsOnline();
  const update = useUpdateMe();
  const saveLanguage = useEffectEvent(() => update.submit({ language }));

  useEffect(() => {
    if (accountLanguage === undefined) return;
    if (!isUnsaved || accountLanguage === language) {
      useLanguageStore.setState({ language: accountLanguage, isUnsaved: false });
    } else if (isOnline) {
      saveLanguage();
    }
  }, [accountLanguage, language, isUnsaved, isOnline]);
}
