import { screen } from '@testing-library/react-native'

/** A row's accessible name is its issuer, its label and its code, one character at a time. */
export function findCodeRow(issuer: string) {
  return screen.findByRole('button', { name: new RegExp(`^${issuer}, `) })
}

/** The code that the row of `issuer` displays, without the space between its groups. */
export async function readCode(issuer: string): Promise<string> {
  const row = await findCodeRow(issuer)
  const accessibleName = String(
    row.props.accessibilityLabel ?? row.props['aria-label']
  )
  const code = accessibleName.split(', ').at(-1)!.replaceAll(' ', '')
  expect(row).toHaveTextContent(new RegExp(code.split('').join('\\s?')))
  return code
}
