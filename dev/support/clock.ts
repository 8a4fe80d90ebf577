import type { BrowserContext } from '@playwright/test';
import { fromZonedTime } from 'date-fns-tz';

import type { DevServerClient } from '../src/devServerClient';

export const TIMEZONE = 'Europe/Zurich';

/** A Monday, 41 minutes into a slot of the default room. */
export const START_TIME = '2027-01-11 09:41';

/** Converts `2027-01-11 09:41` from the building's timezone to RFC 3339. An instant from the API stays as it is. */
export function toInstant(time: string): string {
  return time.endsWith('Z') ? time : fromZonedTime(time, TIMEZONE).toISOString();
}

/** Keeps the clocks of the server and of every open app together. They run on after each change. */
export class TestClock {
  private offsetMs = 0;
  private readonly contexts = new Set<BrowserContext>();

  constructor(private readonly server: DevServerClient) {}

  getTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  async attachContext(context: BrowserContext): Promise<void> {
    await context.clock.install({ time: this.getTime() });
    this.contexts.add(context);
    context.on('close', () => this.contexts.delete(context));
  }

  /** Jumps to `time` (see `toInstant`). Browser timers that fall due on the way fire once. */
  async setTime(time: string): Promise<void> {
    const jumpMs = Date.parse(toInstant(time)) - this.getTime().getTime();
    this.offsetMs += jumpMs;
    await this.server.setClock(this.getTime());
    for (const { clock } of this.contexts) {
      await (jumpMs > 0 ? clock.fastForward(jumpMs) : clock.setSystemTime(this.getTime()));
    }
  }

  advanceMinutes(minutes: number): Promise<void> {
    return this.setTime(new Date(this.getTime().getTime() + minutes * 60_000).toISOString());
  }
}
