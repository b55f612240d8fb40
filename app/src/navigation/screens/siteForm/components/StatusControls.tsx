import {t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';

import type {Site, SiteStatus} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {ConfirmSheet, Row, Section, showToast} from 'src/components';
import {COLORS} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectOffSites, siteReceived} from 'src/redux/sitesSlice';

import {archiveQuestion, pauseQuestion} from '../helpers/wording';

const QUESTIONS = {paused: pauseQuestion, archived: archiveQuestion};

interface Props {
  site: Site;
  onArchived: () => void;
}

export default function StatusControls({site, onArchived}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const offSites = useAppSelector(state => selectOffSites(state, site.id));
  const [asking, setAsking] = useState<keyof typeof QUESTIONS | null>(null);

  async function setStatus(status: SiteStatus): Promise<void> {
    const {id, name} = site;
    dispatch(siteReceived(await api('updateSite', {id, body: {status}})));
    showToast(
      {live: t`${name} is live`, paused: t`${name} is paused`, archived: t`${name} is archived`}[
        status
      ],
    );
    if (status === 'archived') onArchived();
  }
  const resume = useAction(() => setStatus('live'), showToast);

  return (
    <Section>
      {site.status === 'live' ? (
        <Row
          title={t`Pause site`}
          subtitle={t`For a weekend or a stoppage. It keeps its tokens.`}
          onPress={() => setAsking('paused')}
        />
      ) : (
        <Row
          title={t`Resume site`}
          subtitle={t`Until then, nobody joins it or talks on it.`}
          onPress={() => resume.run()}
        />
      )}
      {site.status !== 'archived' && (
        <Row
          title={t`Archive site`}
          titleColor={COLORS.redText}
          subtitle={t`For a finished job. Its tokens return to your pool.`}
          onPress={() => setAsking('archived')}
        />
      )}
      {asking && (
        <ConfirmSheet
          {...QUESTIONS[asking](site, offSites)}
          onConfirm={() => setStatus(asking)}
          onClose={() => setAsking(null)}
        />
      )}
    </Section>
  );
}
