import {type ReactElement, useState} from 'react';

import type {Site, SiteStatus} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {ConfirmSheet, Row, Section, showToast} from 'src/components';
import {COLORS} from 'src/constants';
import {countOf} from 'src/helpers/text';
import {useAction} from 'src/hooks/ui/useAction';
import {useAppDispatch} from 'src/redux';
import {siteReceived} from 'src/redux/sitesSlice';

interface Props {
  site: Site;
  onArchived: () => void;
}

export default function StatusControls({site, onArchived}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState<'paused' | 'archived' | null>(null);

  async function setStatus(status: SiteStatus): Promise<void> {
    dispatch(siteReceived(await api('updateSite', {id: site.id, body: {status}})));
    showToast(`${site.name} is ${status}`);
    if (status === 'archived') onArchived();
  }
  const resume = useAction(() => setStatus('live'), showToast);

  const questions = {
    paused: {
      title: `Pause ${site.name}?`,
      message:
        'Everyone here comes off the channel, and nobody joins or is charged until you resume it.',
      confirmTitle: 'Pause',
    },
    archived: {
      title: `Archive ${site.name}?`,
      message: `Everyone here comes off the channel. Your pool gets back its ${countOf(site.tokenBalance, 'token')}.`,
      confirmTitle: 'Archive',
    },
  };

  return (
    <Section>
      {site.status === 'live' ? (
        <Row
          title="Pause site"
          subtitle="For a weekend or a stoppage. It keeps its tokens."
          onPress={() => setAsking('paused')}
        />
      ) : (
        <Row
          title="Resume site"
          subtitle={`It is ${site.status}, so it admits and carries nothing.`}
          onPress={() => resume.run()}
        />
      )}
      {site.status !== 'archived' && (
        <Row
          title="Archive site"
          titleColor={COLORS.redText}
          subtitle="For a finished job. Its tokens return to your pool."
          onPress={() => setAsking('archived')}
        />
      )}
      {asking && (
        <ConfirmSheet
          {...questions[asking]}
          onConfirm={() => setStatus(asking)}
          onClose={() => setAsking(null)}
        />
      )}
    </Section>
  );
}
