import { screen } from '@testing-library/react-native';

import { renderTab } from '../../../test/accountSteps';
import { fakeServer, type Routes } from '../../../test/fakeServer';
import { buildMembership, buildRoom, buildUser } from '../../../test/fixtures';
import { killApp, launchApp, navigateTo, renderApp } from '../../../test/renderApp';
import { deferReply, fillField, getField, getRequestBodies, pressControl } from '../../../test/steps';
import { ApiError } from '../../api/apiError';

const SUPPORT = 'POST /support';
const BOOKING_QUESTION = 'How do I book a slot?';
const TIMER_QUESTION = 'Do timers ring?';
const FAQ = {
  items: [
    { id: 'faq-1', language: 'en', question: BOOKING_QUESTION, answer: 'Tap a free slot.' },
    { id: 'faq-2', language: 'en', question: TIMER_QUESTION, answer: 'Yes, with no signal too.' },
  ],
};

const renderHelp = (routes: Routes = {}) =>
  renderTab('Help', { 'GET /faq': FAQ, [SUPPORT]: null, ...routes });

describe('FAQ', () => {
  test('a tap on a question shows its answer', async () => {
    await renderHelp();
    await pressControl(BOOKING_QUESTION);

    expect(screen.getByText('Tap a free slot.')).toBeOnTheScreen();
  });

  test("it is requested in the account's language", async () => {
    await renderHelp({ 'GET /me': buildUser({ language: 'it' }) });

    expect(fakeServer.getRequests('GET /faq').at(-1)?.query).toEqual({ language: 'it' });
  });

  test('a search leaves only the matching questions', async () => {
    await renderHelp();
    await fillField('Search the help', 'SIGNAL');

    expect(screen.getByText(TIMER_QUESTION)).toBeOnTheScreen();
    expect(screen.queryByText(BOOKING_QUESTION)).toBeNull();
  });

  test('a search with no match leads to the support form', async () => {
    await renderHelp();
    await fillField('Search the help', 'sauna');
    await pressControl('Write to support');

    expect(getField('Your message')).toBeOnTheScreen();
  });

  test('it is readable after a cold start offline, although Help was never opened', async () => {
    await renderApp({ 'GET /faq': FAQ });
    await killApp();
    fakeServer.isReachable = false;
    await launchApp();
    await navigateTo('Tabs', { screen: 'Help' });

    expect(screen.getByText(BOOKING_QUESTION)).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    await renderHelp({ 'GET /faq': new ApiError('internal_error', 'internal error') });
    fakeServer.setRoutes({ 'GET /faq': FAQ });
    await pressControl('Try again');

    expect(screen.getByText(BOOKING_QUESTION)).toBeOnTheScreen();
  });

  test('the tips are readable while it loads', async () => {
    await renderHelp({ 'GET /faq': () => new Promise(() => {}) });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.getByText('Empty the lint filter')).toBeOnTheScreen();
  });
});

describe('Report a problem', () => {
  test('opens at once for a user with one room', async () => {
    await renderHelp();
    await pressControl(/^Report a problem/);

    expect(screen.getByRole('radio', { name: 'Washer 1' })).toBeOnTheScreen();
  });

  test('opens for the room that a user with several chooses', async () => {
    const rooms = [buildRoom(), buildRoom({ id: 'room-2', name: 'Laundry B', appliances: [] })];
    await renderHelp({
      'GET /me': buildUser({ memberships: [buildMembership({ rooms })] }),
      'GET /rooms/room-2': rooms[1]!,
    });
    await pressControl(/^Report a problem/);
    await pressControl(/^Laundry B/);

    expect(screen.getByText('Laundry B')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Room' })).toBeOnTheScreen();
  });
});

describe('support form', () => {
  async function sendMessage(text: string) {
    await pressControl(/^Write to support/);
    await fillField('Your message', text);
    await pressControl('Send message');
  }

  beforeEach(() => renderHelp());

  test('the confirmation says where the answer goes', async () => {
    await sendMessage('Hello');

    expect(screen.getByText(/answer by email to anna@example\.com/)).toBeOnTheScreen();
  });

  test.each([' ', 'a'.repeat(2001)])(
    'text of an invalid length is refused without a request (%#)',
    async (text) => {
      await sendMessage(text);

      expect(screen.getByRole('alert')).toBeOnTheScreen();
      expect(getRequestBodies(SUPPORT)).toEqual([]);
    },
  );

  test('a second tap sends nothing more', async () => {
    deferReply(SUPPORT);
    await sendMessage('Hello');
    await pressControl('Send message');

    expect(getRequestBodies(SUPPORT)).toHaveLength(1);
  });

  test('a retry after a failure sends the same text and id', async () => {
    fakeServer.setRoutes({ [SUPPORT]: new ApiError('internal_error', 'internal error') });
    await sendMessage(' Hello ');
    await pressControl('Send message');

    const [firstBody, secondBody] = getRequestBodies(SUPPORT);
    expect(firstBody).toEqual({ id: expect.any(String), text: 'Hello' });
    expect(secondBody).toEqual(firstBody);
  });
});
