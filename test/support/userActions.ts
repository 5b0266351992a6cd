import { act, fireEvent, screen } from '@testing-library/react-native'

type Name = string | RegExp
type Role = Parameters<typeof screen.findAllByRole>[0]

/** Presses the last match, which is on top, as in a sheet over a screen. */
export async function press(name: Name, role: Role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name })
  await act(async () => fireEvent.press(controls.at(-1)!))
}

/** Replaces the text of the field whose accessibility label is `label`. */
export async function fill(label: Name, text: string): Promise<void> {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}
