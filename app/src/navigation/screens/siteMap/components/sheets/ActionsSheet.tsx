import {i18n} from '@lingui/core';
import {plural, t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';

import {Button, FieldError, type IconName, Sheet} from 'src/components';
import {SCREENS} from 'src/constants';
import {useSheetHost} from 'src/contexts/SheetHost';
import {listFacts} from 'src/helpers/listFacts';
import {type Decision, idsOf} from 'src/navigation/screens/crew/helpers/decisions';
import {
  describeArrival,
  describeRole,
  describeState,
} from 'src/navigation/screens/crew/helpers/wording';
import {useDecision} from 'src/navigation/screens/crew/hooks/useDecision';
import {selectListName} from 'src/navigation/screens/crew/hooks/useListName';
import {useAppNavigation} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';

import {useScene} from '../../contexts';
import {usePeople} from '../../hooks/useCrew';

/** What a foreman can decide about one pin or a whole selection. */
export default function ActionsSheet({userIds}: {userIds: string[]}): ReactElement {
  const navigation = useAppNavigation();
  const {site} = useScene();
  const {dismiss} = useSheetHost();
  const {affected, request, underWay, error} = useDecision(site, {onDone: dismiss});
  const current = usePeople(userIds);
  // The buttons keep their places, so that another foreman's Approve puts no Mute under a finger.
  const [atOpening] = useState(current);
  const count = current.length;
  const only = count === 1 ? current[0] : undefined;
  const name = useAppSelector(state => only && selectListName(state, only));

  function button(decision: Decision, icon: IconName, title: string): ReactElement | null {
    if (affected(decision, atOpening).length === 0) return null;
    const affectedCount = affected(decision, current).length;
    return (
      <Button
        kind={decision === 'approve' ? 'primary' : 'secondary'}
        icon={icon}
        title={
          affectedCount > 0 && affectedCount < count
            ? `${title} (${i18n.number(affectedCount)})`
            : title
        }
        busy={underWay === decision}
        disabled={underWay ? underWay !== decision : affectedCount === 0}
        onPress={() => request(decision, current)}
      />
    );
  }

  function makeGroup(): void {
    dismiss();
    navigation.navigate(SCREENS.GROUP_FORM, {siteId: site.id, memberIds: idsOf(current)});
  }

  return (
    <Sheet
      title={
        name ?? plural(count, {0: 'No longer on the site', one: '# person', other: '# people'})
      }
      subtitle={
        only &&
        listFacts(
          describeRole(only),
          describeState(only),
          only.userId !== site.ownerId && describeArrival(only),
        )
      }
      onClose={dismiss}>
      {button('approve', 'check', t`Approve`)}
      {button('mute', 'volume-x', t`Mute`)}
      {button('unmute', 'volume-2', t`Unmute`)}
      {atOpening.some(({state}) => state === 'approved') && (
        <Button
          kind="secondary"
          icon="users"
          title={t`Make a group`}
          disabled={count === 0 || underWay !== null}
          onPress={makeGroup}
        />
      )}
      {userIds.length === 1 && button('promote', 'award', t`Make foreman`)}
      {userIds.length === 1 && button('demote', 'user', t`Make worker`)}
      {button('reject', 'user-x', t`Reject`)}
      <FieldError message={error} />
    </Sheet>
  );
}
