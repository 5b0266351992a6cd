const parameters = new URLSearchParams(window.location.search)

export const previewOptions = {
  /** Each name has its own saved vault and keystore. */
  device: parameters.get('device') ?? 'default',
  scenario: parameters.get('scenario'),
  theme: parameters.get('theme'),
  width: parameters.get('width'),
  fontScale: Number(parameters.get('fontScale') ?? 1),
  language: parameters.get('language'),
  platform: parameters.get('platform') === 'android' ? 'android' : 'ios'
} as const
