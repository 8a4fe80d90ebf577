import { FakeSocket } from '../../test/fakeSocket';
import { openConnection } from './connection';

function startConnection() {
  return openConnection({
    openSocket: () => new FakeSocket('wss://oblo.test/ws', null, { headers: {} }) as unknown as WebSocket,
    onOpen: jest.fn(),
    onEvent: jest.fn(),
    onDrop: jest.fn(),
  });
}

/** Drops the socket and returns the time until the next attempt. */
function measureRetryDelay(): number {
  const droppedAt = Date.now();
  FakeSocket.getLatest().close();
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  FakeSocket.instances = [];
});

afterEach(() => jest.restoreAllMocks());

test('the retry delay doubles up to a maximum', () => {
  startConnection();

  expect(Array.from({ length: 7 }, measureRetryDelay)).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('the retry delay has a random part', () => {
  jest.mocked(Math.random).mockReturnValue(0.5);
  startConnection();

  expect(measureRetryDelay()).toBe(750);
});

test.each([
  ['starts over after a stable connection', 10_000, 500],
  ['keeps growing when a connection drops at once', 100, 1000],
])('the retry delay %s', (_title, uptimeMs, expectedDelayMs) => {
  startConnection();
  measureRetryDelay();
  FakeSocket.getLatest().acceptConnection();
  jest.advanceTimersByTime(uptimeMs);

  expect(measureRetryDelay()).toBe(expectedDelayMs);
});

test('closing the connection cancels a pending retry', () => {
  const closeConnection = startConnection();
  FakeSocket.getLatest().close();

  closeConnection();

  jest.runAllTimers();
  expect(FakeSocket.instances).toHaveLength(1);
});
