export interface ScreenCapture {
  /** Blocks screenshots and recordings and hides the app switcher's picture. The platform keeps the choice for the next launch. */
  setBlocked(isBlocked: boolean): void
}
