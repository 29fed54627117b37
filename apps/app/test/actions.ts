import { screen, userEvent } from '@testing-library/react-native';

export async function press(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces what is in each labelled field. */
export async function fill(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}
