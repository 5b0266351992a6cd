import { useLingui } from '@lingui/react'

/** It follows the app's language. I18nManager is not used, because a change through it needs a restart. */
export function useLayoutDirection(): 'ltr' | 'rtl' {
  return useLingui().i18n.locale === 'ar' ? 'rtl' : 'ltr'
}
