import { useLingui } from '@lingui/react/macro'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Text } from '../../components/Text'
import type { PickedFile } from '../../stores/pickedFileStore'

interface FileCardProps {
  file: PickedFile
  subtitle?: string
  onChange?: () => void
}

export function FileCard({ file, subtitle, onChange }: FileCardProps) {
  const { t } = useLingui()
  return (
    <Card>
      <ListRow
        leading={
          <IconTile
            icon={file.name === null ? 'qrcode' : 'file-lock-outline'}
          />
        }
        title={file.name ?? t`Scanned codes`}
        subtitle={subtitle}
        isSingleLine
        hasChevron={false}
        trailing={
          onChange && (
            <Text variant="bodyStrong" color="primary">{t`Change`}</Text>
          )
        }
        onPress={onChange}
      />
    </Card>
  )
}
