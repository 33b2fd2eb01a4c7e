import { screen, userEvent } from '@testing-library/react-native';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits for the control to appear. */
export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function chooseOption(name: string | RegExp) {
  return pressControl('radio', name);
}

/** Waits for the button to be enabled. */
export async function pressEnabledButton(name: string | RegExp) {
  await userEvent.press(
    await screen.findByRole('button', { name, disabled: false }),
  );
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}
