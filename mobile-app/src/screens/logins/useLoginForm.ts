import { zodResolver } from '@hookform/resolvers/zod'
import { useFocusEffect, useRoute } from '@react-navigation/native'
import {
  getLoginFormValues,
  loginFormSchema,
  type LoginFormValues
} from '@sixfold/vault-core/logins/loginForm'
import type { Login } from '@sixfold/vault-core/vault/items'
import { useCallback, useEffect, useState } from 'react'
import { useForm, type Control } from 'react-hook-form'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useDraftSource, useRestoredDraft } from '../../stores/draftStore'
import { useSessionScope } from '../../stores/scopes'
import { getChosenPasswordStore } from '../generator/chosenPassword'

export type LoginFormControl = Control<LoginFormValues>

interface LoginFormDraft {
  values: LoginFormValues
  initialValues: LoginFormValues
}

/** The form's state, kept across a lock. It takes in what the generator and the scanner return. */
export function useLoginForm(login: Login | undefined) {
  const scope = useSessionScope()
  const navigation = useVaultNavigation()
  const addedOtpEntryId = useRouteParams<'LoginForm'>()?.addedOtpEntryId
  const draftKey = useRoute().key
  const draft = useRestoredDraft<LoginFormDraft>(draftKey)
  const [initialValues] = useState(
    () => draft?.initialValues ?? getLoginFormValues(login)
  )
  const form = useForm<LoginFormValues>({
    resolver: zodResolver(loginFormSchema),
    defaultValues: draft?.values ?? initialValues
  })
  const { setValue } = form
  const hasChanges = form.formState.isDirty || draft !== undefined

  useDraftSource(draftKey, () =>
    hasChanges ? { values: form.getValues(), initialValues } : null
  )

  useFocusEffect(
    useCallback(() => {
      const store = getChosenPasswordStore(scope)
      const { password } = store.getState()
      if (password === null) return
      setValue('password', password, { shouldDirty: true })
      store.setState({ password: null })
    }, [scope, setValue])
  )

  useEffect(() => {
    if (addedOtpEntryId === undefined) return
    setValue('otpEntryId', addedOtpEntryId, { shouldDirty: true })
    navigation.setParams({ addedOtpEntryId: undefined })
  }, [addedOtpEntryId, navigation, setValue])

  return { form, initialValues, hasChanges }
}
