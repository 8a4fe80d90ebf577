export { expect, type Locator, type Page } from '@playwright/test';

export type { Schemas } from '../src/apiClient';
export { toInstant } from './clock';
export { test } from './fixtures';
export { capture, setOffline } from './preview';
export type { Scenario } from './scenario';
export type { Member, TestUser } from './users';
