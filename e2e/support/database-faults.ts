import type { Page } from '@playwright/test';

interface DatabaseFault {
  /** The fault applies to each statement that contains this text. */
  sqlFragment: string;
  outcome: 'error' | 'pending';
}

/** Reloads the app with `fault` injected into its messages to the browser's SQLite worker. */
export async function reloadWithDatabaseFault(page: Page, fault: DatabaseFault): Promise<void> {
  await page.addInitScript(({ sqlFragment, outcome }) => {
    window.Worker = class extends Worker {
      override postMessage(message: { data?: { source?: string } }): void {
        if (!message.data?.source?.includes(sqlFragment)) super.postMessage(message);
        else if (outcome === 'error') {
          super.postMessage({ ...message, data: { ...message.data, source: 'invalid SQL' } });
        }
      }
    };
  }, fault);
  await page.reload();
}
