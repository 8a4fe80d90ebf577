import { screen } from '@testing-library/react-native';

import { buildFeedback } from '../../../test/manageFixtures';
import { renderManageScreen } from '../../../test/manageSteps';
import type { Schema } from '../../api/types';

function renderFeedback(overrides: Partial<Schema['Feedback']> = {}) {
  return renderManageScreen('ManageFeedback', {
    'GET /buildings/building-1/feedback': { items: [buildFeedback(overrides)] },
  });
}

test('feedback shows its rating, apartment and date', async () => {
  await renderFeedback({ date: '2027-01-04' });

  expect(
    screen.getByLabelText('4 of 5 stars, Lint filter was full, Apartment 3B, Laundry A, 4 January'),
  ).toBeOnTheScreen();
});

test('the latest ratings are averaged to one decimal', async () => {
  const items = [5, 4, 2].map((rating) => buildFeedback({ id: `feedback-${rating}`, rating }));
  await renderManageScreen('ManageFeedback', { 'GET /buildings/building-1/feedback': { items } });

  expect(screen.getByLabelText('3.7 of 5 stars, cleanliness in the last 3 ratings')).toBeOnTheScreen();
});

test('feedback from another year names the year', async () => {
  await renderFeedback({ date: '2026-12-04' });

  expect(screen.getByText(/4 December 2026/)).toBeOnTheScreen();
});

test("a deleted account's feedback stays readable without an apartment", async () => {
  await renderFeedback({ apartmentLabel: undefined });

  expect(screen.getByText('Former member, Laundry A, yesterday')).toBeOnTheScreen();
});

test('what the tenant left undone is named', async () => {
  await renderFeedback({ machinesEmptied: false });

  expect(screen.getByText(/Machines not emptied/)).toBeOnTheScreen();
});
