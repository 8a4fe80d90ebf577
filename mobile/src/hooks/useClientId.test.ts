import { renderHook } from '@testing-library/react-native';

import { useClientId } from './useClientId';

test('a retry of the same input keeps its id', async () => {
  const { result } = await renderHook(useClientId);

  expect(result.current({ text: 'Leak' }).id).toBe(result.current({ text: 'Leak' }).id);
});

test('edited input gets a new id', async () => {
  const { result } = await renderHook(useClientId);

  expect(result.current({ text: 'Leak' }).id).not.toBe(result.current({ text: 'Leak, urgent' }).id);
});
