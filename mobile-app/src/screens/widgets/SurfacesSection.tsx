import { useLingui } from '@lingui/react/macro'
import type { WatchState } from '@sixfold/vault-core/widgets/widgetHost'
import { useEffect, useState } from 'react'
import { ListRow } from '../../components/ListRow'
import { reportError } from '../../components/reportError'
import { Section } from '../../components/Section'
import { useServices } from '../../stores/scopes'
import { useLifecycleState } from '../../stores/useLifecycleState'

/** Where the codes appear, how to add each surface, and the state of the watch. */
export function SurfacesSection({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useLingui()
  const isIos = useServices().deviceInfo.platform === 'ios'
  const watchState = useWatchState()

  const watchTexts: Record<WatchState, { value: string; subtitle: string }> = {
    notPaired: {
      value: t`Not paired`,
      subtitle: t`Pair a watch with this phone`
    },
    appNotInstalled: {
      value: t`Not installed`,
      subtitle: isIos
        ? t`Install Sixfold from the Watch app`
        : t`Install Sixfold from the watch’s Play Store`
    },
    ready: {
      value: isEnabled ? t`On` : t`Off`,
      subtitle: t`Sixfold is installed. Codes work away from your phone.`
    }
  }

  return (
    <Section
      label={t`Where codes appear`}
      footnote={
        watchState === 'ready'
          ? t`A watch that’s out of range keeps its accounts until it reconnects.`
          : undefined
      }
    >
      <ListRow
        icon="watch"
        title={isIos ? t`Apple Watch` : t`Wear OS watch`}
        {...(watchState ? watchTexts[watchState] : { subtitle: t`Checking…` })}
      />
      <ListRow
        icon="widgets-outline"
        title={t`Widgets`}
        subtitle={
          isIos
            ? t`Touch and hold your Home Screen or Lock Screen, then add Sixfold`
            : t`Touch and hold your home screen, tap Widgets, then add Sixfold`
        }
      />
      <ListRow
        icon="timer-play-outline"
        title={isIos ? t`Live Activity` : t`Notification`}
        subtitle={t`Open a pinned account to start it`}
      />
    </Section>
  )
}

/** Null until it is known. It is read again when the user returns from pairing a watch or installing the app. */
function useWatchState(): WatchState | null {
  const { widgets } = useServices()
  const lifecycleState = useLifecycleState()
  const [watchState, setWatchState] = useState<WatchState | null>(null)

  useEffect(() => {
    if (lifecycleState === 'active')
      widgets.getWatchState().then(setWatchState, reportError)
  }, [widgets, lifecycleState])

  return watchState
}
