import {plural, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import type {Site} from '@jobsite/core/protocol';
import {Button, Dot, Row} from 'src/components';
import {COLORS} from 'src/constants';
import {listFacts} from 'src/helpers/listFacts';
import {tokenCount, tokenNeed} from 'src/helpers/tokens';

import {useSiteName} from '../useSiteName';

interface Props {
  site: Site;
  onMove: () => void;
}

export default function SiteBalance({site, onMove}: Props): ReactElement {
  const siteName = useSiteName(site.id);
  const {tokenBalance, usedToday} = site;
  const need = tokenNeed(site);
  const facts = listFacts(
    need === 'out' ? t`Out of tokens` : tokenCount(tokenBalance),
    usedToday > 0 && plural(usedToday, {one: '# used today', other: '# used today'}),
    need === 'low' && t`Running low`,
  );
  return (
    <Row
      testID="site-balance"
      title={siteName}
      subtitle={facts}
      right={need && <Dot color={need === 'out' ? COLORS.red : COLORS.amber} />}
      accessory={
        <Button
          compact
          kind="secondary"
          title={t`Move`}
          aria-label={t`Move tokens for ${siteName}`}
          onPress={onMove}
        />
      }
    />
  );
}
