import {type ReactElement, useState} from 'react';

import {AppText, Button, FieldError, Sheet} from 'src/components';
import {SCREENS} from 'src/constants';
import {useSheetHost} from 'src/contexts/SheetHost';
import {countOf} from 'src/helpers/text';
import type {Decision} from 'src/hooks/map/decide';
import {useAppNavigation} from 'src/navigation/types';

import {useScene} from '../../contexts';
import {describePerson} from '../../helpers/wording';
import {usePeople} from '../../hooks/useCrew';
import {affectedBy, useDecision} from '../../hooks/useDecision';

interface Props {
  userIds: string[];
}

/** A foreman's Approve, Reject and Mute, for one pin or a whole selection. */
export default function ActionsSheet({userIds}: Props): ReactElement {
  const {site} = useScene();
  const {dismiss: onClose} = useSheetHost();
  const navigation = useAppNavigation();
  const people = usePeople(userIds);
  const {run, busy, error} = useDecision(people, onClose);
  const [chosen, setChosen] = useState<Decision | null>(null);
  const [confirming, setConfirming] = useState(false);
  const applies = (decision: Decision): boolean => affectedBy(decision, people).length > 0;
  const deciding = (decision: Decision): {busy: boolean; onPress: () => unknown} => ({
    busy: busy && chosen === decision,
    onPress: () => {
      setChosen(decision);
      return run(decision);
    },
  });

  const [first] = people;
  if (!first)
    return (
      <Sheet title="No longer on the site" onClose={onClose}>
        {null}
      </Sheet>
    );
  const alone = people.length === 1;
  const working = people.some(({state}) => state === 'approved');
  return (
    <Sheet
      title={alone ? first.displayName : countOf(people.length, 'person', 'people')}
      subtitle={alone ? describePerson(first) : undefined}
      onClose={onClose}>
      {confirming ? (
        <>
          <AppText>They come off the site and cannot rejoin until tomorrow.</AppText>
          <Button kind="danger" title="Reject for today" {...deciding('reject')} />
          <Button kind="plain" title="Cancel" onPress={() => setConfirming(false)} />
        </>
      ) : (
        <>
          {applies('approve') && <Button icon="check" title="Approve" {...deciding('approve')} />}
          {applies('mute') && (
            <Button kind="secondary" icon="volume-x" title="Mute" {...deciding('mute')} />
          )}
          {applies('unmute') && (
            <Button kind="secondary" icon="volume-2" title="Unmute" {...deciding('unmute')} />
          )}
          {working && (
            <Button
              kind="secondary"
              icon="users"
              title="Make a group"
              onPress={() => {
                onClose();
                navigation.navigate(SCREENS.GROUP_FORM, {
                  siteId: site.id,
                  memberIds: people.map(({userId}) => userId),
                });
              }}
            />
          )}
          <Button
            kind="secondary"
            icon="user-x"
            title="Reject"
            {...(working ? {onPress: () => setConfirming(true)} : deciding('reject'))}
          />
        </>
      )}
      <FieldError message={error ?? undefined} />
    </Sheet>
  );
}
