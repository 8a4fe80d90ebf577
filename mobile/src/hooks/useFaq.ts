import { useQuery } from '@tanstack/react-query';

import { listFaqEntries } from '../api/help';
import { useLanguage } from '../context/languageStore';
import { MINUTE_MS } from '../utils/calendar';

/** The FAQ changes only with a server release. */
const FAQ_STALE_TIME_MS = 24 * 60 * MINUTE_MS;

/** Loads the FAQ in the current language. `SignedInServices` calls it too, so that Help is readable offline. */
export function useFaq() {
  const language = useLanguage();
  return useQuery({
    queryKey: ['faq', language],
    queryFn: async () => (await listFaqEntries(language)).items,
    staleTime: FAQ_STALE_TIME_MS,
  });
}
