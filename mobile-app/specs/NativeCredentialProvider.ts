import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** Turns `replyJson` into the system's response and closes the sheet. An unknown `requestId` is ignored. */
  sendReply(requestId: string, replyJson: string): void
  /** Whether the sheet, and not the app, is what this JavaScript runtime has on screen. */
  isSheetCurrent(): boolean
  /** `role` is `passwords` or `passkeys`. Resolves to `enabled`, `disabled` or `unsupported`. */
  getStatus(role: string): Promise<string>
  /** Opens the system setting that chooses the provider for `role`. */
  openSettings(role: string): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  'SixfoldCredentialProvider'
)
