import { renderHook } from '@testing-library/react-native';
import { View } from 'react-native';

import { setWindow } from '../../../test/scheduleSteps';
import { useFooter } from './useFooter';

async function getFooterParts(fontScale: number, isAlwaysPinned = false) {
  setWindow({ fontScale });
  const { result } = await renderHook(() => useFooter(<View />, 0, isAlwaysPinned));
  return Object.keys(result.current);
}

test('buttons are pinned at the normal text size', async () => {
  expect(await getFooterParts(1)).toEqual(['pinnedFooter']);
});

test('buttons scroll with the content at 200% text', async () => {
  expect(await getFooterParts(2)).toEqual(['scrollingFooter']);
});

test('isAlwaysPinned keeps buttons pinned at 200% text', async () => {
  expect(await getFooterParts(2, true)).toEqual(['pinnedFooter']);
});
