import { WidgetPublisher } from '@sixfold/vault-core/widgets/WidgetPublisher'
import { defineSessionStore, useSessionStore } from './defineStore'
import type { SessionScope } from './scopes'

interface WidgetState {
  publisher: WidgetPublisher
  hasPublishFailed: boolean
}

const getWidgetStore = defineSessionStore<WidgetState>(
  ({ services, session }) =>
    (set) => ({
      publisher: new WidgetPublisher(session, services.widgets, (isSuccess) =>
        set({ hasPublishFailed: !isSuccess })
      ),
      hasPublishFailed: false
    })
)

export function startWidgetPublisher(scope: SessionScope): void {
  const { publisher } = getWidgetStore(scope).getState()
  // Retries a failure, and reaches a watch app that was installed in the meantime.
  scope.session.onLock(
    scope.services.appLifecycle.subscribe((state) => {
      if (state === 'active') void publisher.publish()
    })
  )
  void publisher.start()
}

export function useWidgetPublisher(): WidgetPublisher {
  return useSessionStore(getWidgetStore, (state) => state.publisher)
}

export function useHasPublishFailed(): boolean {
  return useSessionStore(getWidgetStore, (state) => state.hasPublishFailed)
}
