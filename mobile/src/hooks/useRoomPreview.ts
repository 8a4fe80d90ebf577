import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { previewRoom } from '../api/rooms';
import type { Schema } from '../api/types';

const DEBOUNCE_MS = 300;

/**
 * Loads the slots of unsaved settings once they have stopped changing. `settings` has to be memoized;
 * `null` stands for incomplete input and keeps the last preview.
 */
export function useRoomPreview(buildingId: string, settings: Schema['RoomPreviewInput'] | null) {
  const [debouncedSettings, setDebouncedSettings] = useState(settings);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedSettings(settings), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [settings]);

  return useQuery({
    queryKey: ['transient', 'roomPreview', buildingId, debouncedSettings],
    queryFn: debouncedSettings ? () => previewRoom(buildingId, debouncedSettings) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
