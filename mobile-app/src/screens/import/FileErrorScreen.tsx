import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'

interface FileErrorScreenProps {
  title: string
  fileCard: ReactNode
  message: string
  onChooseFile: () => void
  onBack: () => void
}

export function FileErrorScreen({
  title,
  fileCard,
  message,
  onChooseFile,
  onBack
}: FileErrorScreenProps) {
  const { t } = useLingui()
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={<Button label={t`Choose another file`} onPress={onChooseFile} />}
    >
      {fileCard}
      <EmptyState
        icon="file-alert-outline"
        tone="danger"
        title={t`Can’t use this file`}
        message={message}
      />
    </Screen>
  )
}
