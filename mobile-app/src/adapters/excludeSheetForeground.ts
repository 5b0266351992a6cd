import type { AppLifecycle, AppLifecycleState } from '../services/appLifecycle'

/**
 * On Android the AutoFill sheet shares the app's React host, so `lifecycle` is `active` while the sheet is open. The
 * app would then restart its auto-lock timeout and show its own unlock prompt over the sheet.
 */
export function excludeSheetForeground(
  lifecycle: AppLifecycle,
  isSheetCurrent: () => boolean
): AppLifecycle {
  const mapState = (state: AppLifecycleState) =>
    isSheetCurrent() ? 'background' : state
  return {
    getState: () => mapState(lifecycle.getState()),
    subscribe: (listener) =>
      lifecycle.subscribe((state) => listener(mapState(state)))
  }
}
