import { useLingui } from '@lingui/react/macro'
import { formatUrl, getWebUrl } from '@sixfold/vault-core/logins/loginUrls'
import { CopyButton } from '../../components/CopyButton'
import { DetailRow } from '../../components/DetailRow'
import { IconButton } from '../../components/IconButton'
import { Text } from '../../components/Text'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useServices } from '../../stores/scopes'

/** Opens only `http` and `https`. Any other address can only be copied. */
export function WebsiteRow({ url }: { url: string }) {
  const { t } = useLingui()
  const { links } = useServices()
  const [openUrl] = useAsyncAction((target: string) => links.openUrl(target))
  const webUrl = getWebUrl(url)
  const address = formatUrl(url)
  return (
    <DetailRow
      label={t`Website`}
      actions={
        webUrl === null ? (
          <CopyButton label={t`Copy ${address}`} text={url} />
        ) : (
          <IconButton
            icon="open-in-new"
            iconSize={20}
            label={t`Open ${address}`}
            onPress={() => openUrl(webUrl)}
          />
        )
      }
    >
      <Text variant="bodyLarge" numberOfLines={2}>
        {address}
      </Text>
    </DetailRow>
  )
}
