import { screen, userEvent } from '@testing-library/react-native';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits for the button to appear. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await findButton(name));
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}
