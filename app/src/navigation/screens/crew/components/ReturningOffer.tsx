import {plural, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Member, Site} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {AppText, Button, ConfirmSheet} from 'src/components';
import {COLORS, SPACING} from 'src/constants';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useAppSelector} from 'src/redux';
import {selectOwnsSite} from 'src/redux/sitesSlice';

interface Props {
  mainSite: Site;
  returning: Member[];
  /** Left out where one tick, or Approve all, does the same. */
  onApprove?: () => void;
}

/** Ways to spare a foreman from approving the same people again. */
export default function ReturningOffer({
  mainSite,
  returning,
  onApprove,
}: Props): ReactElement | null {
  const {present, dismiss} = useSheetHost();
  const owner = useAppSelector(state => selectOwnsSite(state, mainSite.id));
  const canRemember = owner && !mainSite.rememberApprovals;
  const count = returning.length;
  if (count === 0 || !(canRemember || onApprove)) return null;

  const question = (
    <ConfirmSheet
      kind="primary"
      title={t`Remember approvals?`}
      message={t`Anyone a foreman has approved on this job, and not rejected since, walks straight back in: now, and on later days. Each day on the channel uses a token. You can turn this off in Edit site.`}
      confirmTitle={t`Remember and let them in`}
      onConfirm={async () => {
        await api('updateSite', {id: mainSite.id, body: {rememberApprovals: true}});
      }}
      onClose={dismiss}
    />
  );

  return (
    <View style={styles.offer}>
      <AppText variant="label">
        {plural(count, {
          one: '# person who was approved before is back.',
          other: '# people who were approved before are back.',
        })}
      </AppText>
      <View style={styles.buttons}>
        {onApprove && (
          <Button
            compact
            kind="secondary"
            title={plural(count, {other: 'Approve these #'})}
            style={styles.button}
            onPress={onApprove}
          />
        )}
        {canRemember && (
          <Button
            compact
            kind="secondary"
            title={t`Remember approvals`}
            style={styles.button}
            onPress={() => present(question)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    backgroundColor: COLORS.fill,
  },
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {borderWidth: 1, borderColor: COLORS.outline, backgroundColor: COLORS.white},
});
