import { defineSessionStore } from '../../stores/defineStore'

/** Hands a generated password to the login form, since a route parameter must not hold a secret. */
export const getChosenPasswordStore = defineSessionStore<{
  password: string | null
}>(() => () => ({ password: null }))
