let openPickerCount = 0

/** Android reports its pickers and permission dialogs as the background, where an immediate lock would discard their result. */
export async function runSystemPicker<Result>(
  openPicker: () => Promise<Result>
): Promise<Result> {
  openPickerCount += 1
  try {
    return await openPicker()
  } finally {
    openPickerCount -= 1
  }
}

export function isSystemPickerOpen(): boolean {
  return openPickerCount > 0
}
