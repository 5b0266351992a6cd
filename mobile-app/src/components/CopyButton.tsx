import { useLingui } from '@lingui/react/macro'
import { IconButton } from './IconButton'
import { showToast } from './Toast'
import { useAsyncAction } from './useAsyncAction'
import { useCopySecret } from '../stores/useCopySecret'

export function CopyButton({ label, text }: { label: string; text: string }) {
  const { t } = useLingui()
  const copySecret = useCopySecret()
  const [copyText] = useAsyncAction(async () => {
    if (await copySecret(() => text)) showToast(t`Copied`)
  })
  return (
    <IconButton
      icon="content-copy"
      iconSize={20}
      label={label}
      onPress={copyText}
    />
  )
}
