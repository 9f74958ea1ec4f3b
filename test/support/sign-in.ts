import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Profile } from '@/lib/api/types';

import { DEFAULT_PASSWORD } from '../../dev/fake-api';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Signs `user` in with their password, from the open sign-in prompt. */
export async function signInThroughPrompt(user: Profile) {
  await pressButton('Continue with email');
  await fillField('Email address', user.email);
  await fillField('Password', DEFAULT_PASSWORD);
  await pressButton('Sign in');
  await waitFor(() => expect(screen.queryByLabelText('Email address')).toBeNull());
}
