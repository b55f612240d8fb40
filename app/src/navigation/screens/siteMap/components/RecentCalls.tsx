import {plural, t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';

import type {MissedTransmission, RecentTransmission} from '@jobsite/core/radio';
import {describeAddressee, nameOrUnknown} from 'src/calls/wording/incoming';
import {Button, EmptyState, IconButton, IconTile, Row, Section} from 'src/components';
import {COLORS, SIZES} from 'src/constants';
import {listFacts} from 'src/helpers/listFacts';
import {describeAge, describeDuration} from 'src/helpers/time';
import {useServerNow} from 'src/hooks/calls/useServerNow';
import {useAppSelector} from 'src/redux';
import {selectCanPlay, selectMissed, selectRecent, selectTalker} from 'src/redux/radioSlice';
import {radio} from 'src/socket/radio';

import {useAimAt} from '../hooks/useAimAt';

const PAGE = 20;

interface RowProps {
  transmission: RecentTransmission | MissedTransmission;
  now: number;
}

function CallRow({transmission, now}: RowProps): ReactElement {
  const {transmissionId, speaker, targetKind, startedAt, durationMs, cutOff} = transmission;
  const aimAt = useAimAt();
  const canPlay = useAppSelector(state => selectCanPlay(state, transmissionId, now));
  const isPlaying = useAppSelector(state => selectTalker(state)?.transmissionId === transmissionId);
  const name = nameOrUnknown(speaker?.name);
  return (
    <Row
      testID="call-row"
      left={
        isPlaying ? (
          <IconTile name="volume-2" size={40} ground={COLORS.green} color={COLORS.white} />
        ) : (
          <IconTile name={canPlay ? 'play' : 'phone-missed'} size={40} />
        )
      }
      title={name}
      aria-label={t`Play the call from ${name}`}
      subtitle={listFacts(
        describeAddressee(targetKind),
        describeAge(now - startedAt),
        canPlay ? describeDuration(durationMs) : t`Cannot be played`,
        cutOff && t`Cut off`,
      )}
      onPress={canPlay ? () => radio.sayAgain(transmissionId) : undefined}
      accessory={
        speaker && (
          <IconButton
            icon="corner-up-left"
            label={t`Reply to ${name}`}
            size={SIZES.glove}
            onPress={() => aimAt([{userId: speaker.id, displayName: name}])}
          />
        )
      }
    />
  );
}

/** This shift's missed calls, and then the last few that were played. */
export default function RecentCalls(): ReactElement {
  const missed = useAppSelector(selectMissed);
  const missedIds = new Set(missed.map(({transmissionId}) => transmissionId));
  const played = useAppSelector(selectRecent).filter(each => !missedIds.has(each.transmissionId));
  const [shownCount, setShownCount] = useState(PAGE);
  const now = useServerNow();
  const rowOf = (transmission: RowProps['transmission']): ReactElement => (
    <CallRow key={transmission.transmissionId} transmission={transmission} now={now} />
  );

  if (missed.length + played.length === 0) {
    return (
      <EmptyState
        icon="rotate-ccw"
        title={t`No calls yet`}
        message={t`Calls that you hear or miss are listed here, to play again or answer.`}
      />
    );
  }
  if (missed.length === 0) return <>{played.map(rowOf)}</>;
  const moreCount = missed.length - shownCount;
  return (
    <>
      <Section title={t`Missed`}>
        {missed.slice(0, shownCount).map(rowOf)}
        {moreCount > 0 && (
          <Button
            kind="plain"
            title={plural(moreCount, {one: '# more missed call', other: '# more missed calls'})}
            onPress={() => setShownCount(shownCount + PAGE)}
          />
        )}
      </Section>
      {played.length > 0 && <Section title={t`Played`}>{played.map(rowOf)}</Section>}
    </>
  );
}
