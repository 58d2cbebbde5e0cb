import { chromium } from '@playwright/test';
import config from '../playwright.config.js';

/** The browser tests' Chromium and phone-sized window, for use outside the test runner. */
export async function openChromium() {
  const { launchOptions, viewport, locale, timezoneId } = config.use;
  const browser = await chromium.launch(launchOptions);
  return { browser, page: await browser.newPage({ viewport, locale, timezoneId }) };
}
