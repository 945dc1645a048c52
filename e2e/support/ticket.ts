import type { Locator, Page } from '@playwright/test';

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function field(within: Page | Locator, name: string): Locator {
  return within.getByRole('textbox', { name, exact: true });
}

/** Taps Buy under the chart, and types each value into the field of that name. */
export async function fillTicket(page: Page, values: Record<string, string> = {}): Promise<Locator> {
  await button(page, /^Buy [\d.]+$/).tap();
  const ticket = page.getByRole('dialog', { name: /order$/ });
  for (const [name, value] of Object.entries(values)) await field(ticket, name).fill(value);
  return ticket;
}

export async function chooseUnit(
  page: Page,
  level: 'Stop-loss' | 'Take-profit',
  unit: string,
): Promise<void> {
  await button(page, new RegExp(`^${level} unit`)).tap();
  const choices = page.getByRole('dialog', { name: `${level} unit` });
  await button(choices, new RegExp(`^${unit}`)).tap();
  await choices.waitFor({ state: 'hidden' });
}
