import { test as base } from '../../support/browser/fixtures';
import { REVIEWER_VIEWPORT } from './sign-in';

export { expect } from '@playwright/test';

export const test = base.extend({ viewport: REVIEWER_VIEWPORT });
