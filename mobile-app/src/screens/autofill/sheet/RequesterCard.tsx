import { useLingui } from '@lingui/react/macro'
import {
  getRequesterName,
  type Requester
} from '@sixfold/vault-core/autofill/requester'
import { Banner } from '../../../components/Banner'
import { Card } from '../../../components/Card'
import { IconTile } from '../../../components/IconTile'
import { ListRow } from '../../../components/ListRow'

/** Names who is asking. The name is never truncated and has no brand glyph, either of which would help a look-alike. */
export function RequesterCard({ requester }: { requester: Requester }) {
  const { t } = useLingui()
  const name = getRequesterName(requester)

  if (requester.kind === 'unknown') {
    return (
      <Banner
        tone="warning"
        icon="help-circle-outline"
        title={t`Unknown website or app`}
        message={t`Your phone didn’t say who is asking, so check it yourself.`}
      />
    )
  }
  if (requester.kind === 'unverified') {
    const siteName = requester.claimedSite.host
    return (
      <Banner
        tone="danger"
        icon="shield-alert-outline"
        title={name}
        message={t`This app says that it’s showing ${siteName}, but that website hasn’t confirmed it.`}
      />
    )
  }
  if (requester.kind === 'site' && !requester.sites[0].isSecure) {
    return (
      <Banner
        tone="warning"
        icon="lock-open-variant-outline"
        title={name}
        message={t`This page isn’t secure. Others on the network could read or fake it.`}
      />
    )
  }

  const isApp = requester.kind === 'app'
  const siteName = isApp ? requester.linkedSite?.host : undefined
  const role = isApp ? t`The app that’s asking` : t`The website that’s asking`
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={isApp ? 'cellphone' : 'web'} />}
        title={name}
        subtitle={siteName ? t`Confirmed as an app of ${siteName}` : role}
      />
    </Card>
  )
}
