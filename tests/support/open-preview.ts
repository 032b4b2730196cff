import type { Page } from '@playwright/test';

import { createStoredTexts, DEFAULT_NOW, type StorageSeed } from './stored-records';

export type PreviewOptions = StorageSeed &
  Partial<Record<'now' | 'location' | 'alerts' | 'heading' | 'widgets' | 'storage', string>>;

/**
 * Opens the preview at the link `path`. `settings` and `records` seed an empty storage, as in
 * `createStoredTexts`; every other option becomes a query parameter.
 */
export async function openPreview(
  page: Page,
  path: string,
  { settings, records, ...parameters }: PreviewOptions = {},
): Promise<void> {
  const seedScript = await page.addInitScript(
    (entries) => {
      if (localStorage.length === 0) entries.forEach(([key, text]) => localStorage.setItem(key, text));
    },
    [...createStoredTexts({ settings, records })],
  );
  await page.goto(`${path}?${new URLSearchParams({ now: DEFAULT_NOW, ...parameters })}`);
  await page.getByRole('heading').first().waitFor();
  await seedScript.dispose();
}
