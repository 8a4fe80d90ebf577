import { useQuery } from '@tanstack/react-query';

import { downloadFaultPhoto } from '../api/faults';
import { MINUTE_MS } from '../utils/calendar';

const PHOTO_CACHE_TIME_MS = 5 * MINUTE_MS;

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error(`FileReader failed on a blob of ${blob.size} bytes`));
    reader.readAsDataURL(blob);
  });
}

/** Loads a report's photo as a data URI, which keeps it out of the image cache that outlives a sign-out. */
export function useFaultPhoto(faultId: string) {
  return useQuery({
    queryKey: ['transient', 'faultPhoto', faultId],
    queryFn: async () => readDataUri(await downloadFaultPhoto(faultId)),
    staleTime: Infinity,
    gcTime: PHOTO_CACHE_TIME_MS,
  });
}
