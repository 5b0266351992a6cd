import { Component, type ReactNode } from 'react'
import { reportError } from '../../components/reportError'
import { getDraftStore } from '../../stores/draftStore'
import { getLockStore } from '../../stores/lockStore'
import type { AppScope } from '../../stores/scopes'
import { CrashScreen } from './CrashScreen'

interface CrashBoundaryProps {
  app: AppScope
  children: ReactNode
}

/** Locks the vault when a screen throws while rendering. The error is not logged, since it may quote vault content. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false }

  static getDerivedStateFromError() {
    return { hasCrashed: true }
  }

  componentDidCatch() {
    lockAfterCrash(this.props.app).catch(reportError)
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children
    return (
      <CrashScreen onContinue={() => this.setState({ hasCrashed: false })} />
    )
  }
}

async function lockAfterCrash(app: AppScope): Promise<void> {
  const { phase, lock } = getLockStore(app).getState()
  if (phase.name !== 'unlocked') return
  try {
    // A draft would reopen the screen that crashed, at every unlock.
    await getDraftStore(phase.scope).getState().clearSavedDrafts()
  } finally {
    lock('system')
  }
}
