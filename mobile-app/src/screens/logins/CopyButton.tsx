import { useLingui } from '@lingui/react/macro'
import { IconButton } from '../../components/IconButton'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useCopySecret } from '../../stores/useCopySecret'

export function CopyButton({ label, value }: { label: string; value: string }) {
  const { t } = useLingui()
  const copySecret = useCopySecret()
  const [copyValue] = useAsyncAction(async () => {
    if (await copySecret(() => value)) showToast(t`Copied`)
  })
  return (
    <IconButton
      icon="content-copy"
      iconSize={20}
      label={t`Copy ${label}`}
      onPress={copyValue}
    />
  )
}
