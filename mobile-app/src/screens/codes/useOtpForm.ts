import { zodResolver } from '@hookform/resolvers/zod'
import { useRoute } from '@react-navigation/native'
import type { OtpAccount } from '@sixfold/vault-core/otp/otpAccount'
import {
  createOtpFormSchema,
  EMPTY_OTP_FORM,
  toOtpFormValues,
  type OtpFormResult,
  type OtpFormValues
} from '@sixfold/vault-core/otp/otpForm'
import { useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useDraftSource, useRestoredDraft } from '../../stores/draftStore'

export type OtpForm = UseFormReturn<OtpFormValues, unknown, OtpFormResult>

interface OtpFormDraft<Account> {
  values: OtpFormValues
  baseAccount: Account
}

/**
 * The form behind adding and editing, kept across a lock. `baseAccount` is what the form was filled from.
 * `isUnsaved` marks an account that is not in the vault yet, so that it is kept even if nothing is typed.
 */
export function useOtpForm<Account extends OtpAccount | undefined>(
  initialAccount: Account,
  { isUnsaved = false } = {}
) {
  const draftKey = useRoute().key
  const draft = useRestoredDraft<OtpFormDraft<Account>>(draftKey)
  const [baseAccount, setBaseAccount] = useState(
    draft?.baseAccount ?? initialAccount
  )
  const form: OtpForm = useForm({
    resolver: zodResolver(createOtpFormSchema(baseAccount)),
    defaultValues:
      draft?.values ??
      (baseAccount ? toOtpFormValues(baseAccount) : EMPTY_OTP_FORM)
  })
  const hasChanges =
    form.formState.isDirty ||
    draft !== undefined ||
    (isUnsaved && baseAccount !== undefined)

  useDraftSource(draftKey, () =>
    hasChanges ? { values: form.getValues(), baseAccount } : null
  )

  return { form, baseAccount, setBaseAccount, hasChanges }
}
