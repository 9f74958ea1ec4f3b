/** Steps through the sign-in screens. */
import type { ParseKeys } from 'i18next';

import type { Device } from './device';
import type { Member } from './members';

export function pressButton({ page, t }: Device, label: ParseKeys): Promise<void> {
  return page.getByRole('button', { name: t(label), exact: true }).click();
}

export function fillField({ page, t }: Device, label: ParseKeys, text: string): Promise<void> {
  return page.getByLabel(t(label), { exact: true }).filter({ visible: true }).fill(text);
}

/** From the open sign-in prompt. */
export async function enterEmail(device: Device, email: string): Promise<void> {
  await pressButton(device, 'account.signIn.withEmail');
  await fillField(device, 'account.fields.email', email);
}

/** From the open sign-in prompt. */
export async function signInThroughPrompt(
  device: Device,
  { email, password }: Pick<Member, 'email' | 'password'>,
): Promise<void> {
  await enterEmail(device, email);
  await fillField(device, 'account.fields.password', password);
  await pressButton(device, 'account.signIn.action');
}

export function openProfile({ page, t }: Device): Promise<void> {
  return page.getByRole('tab', { name: t('common.tabs.profile') }).click();
}
