import { useEffect, useEffectEvent } from 'react';

import { useLanguageStore } from '../context/languageStore';
import { useIsOnline } from '../context/networkStore';
import { useMe, useUpdateMe } from './useMe';

/** Saves a language chosen on this phone to the account, and otherwise follows the account's. */
export function useLanguageSync(): void {
  const { language, isUnsaved } = useLanguageStore();
  const accountLanguage = useMe().data?.language;
  const isOnline = useIsOnline();
  const { submit, isPending } = useUpdateMe();
  const saveLanguage = useEffectEvent(() => submit({ language }));
  const needsSave = isUnsaved && accountLanguage !== undefined && accountLanguage !== language;

  useEffect(() => {
    if (needsSave && isOnline) saveLanguage();
  }, [needsSave, isOnline, language, accountLanguage]);

  useEffect(() => {
    // While a save is pending, `accountLanguage` is about to change and must not override a newer choice.
    if (accountLanguage === undefined || needsSave || isPending) return;
    useLanguageStore.setState({ language: accountLanguage, isUnsaved: false });
  }, [accountLanguage, needsSave, isPending, isUnsaved]);
}
