import type { Scenario } from './scenario'

export const scenarios: Scenario[] = [{ name: 'launch-first', vault: 'none' }]
