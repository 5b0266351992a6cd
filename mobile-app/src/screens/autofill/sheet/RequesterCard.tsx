import { msg } from '@lingui/core/macro'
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

  return (
    <Card>
      <ListRow
        leading={
          <IconTile icon={requester.kind === 'app' ? 'cellphone' : 'web'} />
        }
        title={name}
        subtitle={t(describeRequester(requester))}
      />
    </Card>
  )
}

function describeRequester(
  requester: Extract<Requester, { kind: 'site' | 'app' }>
) {
  if (requester.kind === 'app') {
    const siteName = requester.linkedSite?.host
    return siteName
      ? msg`Confirmed as an app of ${siteName}`
      : msg`The app that’s asking`
  }
  // The domain is what gives away a host such as example.com.evil.test.
  const { host, domain: siteName } = requester.sites[0]
  return host === siteName || host === `www.${siteName}`
    ? msg`The website that’s asking`
    : msg`Part of ${siteName}`
}
