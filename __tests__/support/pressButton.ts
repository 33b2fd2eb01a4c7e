import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the button to appear. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}
