import type { Page } from '@playwright/test';

/** Opens what `print` sends to the printer as a page of its own. */
export async function printedPage(phone: Page, print: () => Promise<void>) {
  await print();
  const html = await phone.locator('iframe').last().getAttribute('srcdoc');
  const paper = await phone.context().newPage();
  await paper.setContent(html!);
  return paper;
}
