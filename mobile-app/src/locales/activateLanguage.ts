import { i18n } from '@lingui/core'
import { messages } from './en/messages'

export function activateLanguage(): void {
  i18n.loadAndActivate({ locale: 'en', messages })
}
