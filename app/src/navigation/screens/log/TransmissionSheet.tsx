import {plural, t} from '@lingui/core/macro';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {type Named, sortByName} from '@jobsite/core/map';
import type {Transmission, TransmissionDetail} from '@jobsite/core/protocol';
import {errorMessage} from 'src/apis';
import {unheardOf, useTransmissionQuery} from 'src/calls/queries';
import {nameOrUnknown} from 'src/calls/wording/incoming';
import {AppText, Button, ErrorState, IconTile, LoadingState, Row, Sheet} from 'src/components';
import {COLORS, SPACING} from 'src/constants';
import {listFacts} from 'src/helpers/listFacts';
import {shortTime} from 'src/helpers/time';
import {useAppSelector} from 'src/redux';

import {useLogUpdates} from './useLogUpdates';
import {describeResult, describeTarget} from './wording';

interface Props {
  transmission: Transmission;
  /** Only its speaker and the foremen may know who heard. */
  showsReceipts: boolean;
  onCallAgain: (people: Named[]) => void;
  onClose: () => void;
}

type ListProps = Pick<Props, 'onCallAgain'>;

function Recipients({detail, onCallAgain}: ListProps & {detail: TransmissionDetail}): ReactElement {
  const ownId = useAppSelector(state => state.session.user?.id);
  const {unheard, rows} = useMemo(() => {
    const heardIds = new Set(detail.heardIds);
    const rows = sortByName(detail.recipients)
      .map(each => ({...each, heard: heardIds.has(each.userId)}))
      .sort((a, b) => Number(a.heard) - Number(b.heard));
    return {unheard: unheardOf(detail).filter(({userId}) => userId !== ownId), rows};
  }, [detail, ownId]);
  // A transmission from before receipts were kept has no count, which is not the same as none.
  const isKnown = detail.heardCount !== null;
  const count = unheard.length;
  return (
    <>
      <FlashList
        tabIndex={0}
        data={rows}
        keyExtractor={({userId}) => userId}
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item: {displayName, heard}}) => (
          <Row
            testID="recipient"
            title={displayName}
            subtitle={isKnown ? (heard ? t`Heard it` : t`Did not hear it`) : null}
            left={
              isKnown && !heard ? (
                <IconTile
                  name="alert-triangle"
                  size={40}
                  ground={COLORS.cream}
                  color={COLORS.amber}
                />
              ) : (
                <IconTile name={isKnown ? 'check' : 'user'} size={40} />
              )
            }
          />
        )}
      />
      {isKnown && count > 0 && (
        <Button
          title={plural(count, {
            one: 'Call the one who did not hear',
            other: 'Call the # who did not hear',
          })}
          onPress={() => onCallAgain(unheard)}
          style={styles.inset}
        />
      )}
    </>
  );
}

function Receipts({id, onCallAgain}: ListProps & {id: string}): ReactElement {
  const query = useTransmissionQuery(id);
  useLogUpdates(query);
  if (query.error)
    return <ErrorState message={errorMessage(query.error)} onRetry={query.refetch} />;
  return query.data ? (
    <Recipients detail={query.data} onCallAgain={onCallAgain} />
  ) : (
    <LoadingState />
  );
}

/** One line of the log in full. Those who did not hear come first. */
export default function TransmissionSheet(props: Props): ReactElement {
  const {transmission, showsReceipts, onCallAgain, onClose} = props;
  return (
    <Sheet
      flush
      tall={showsReceipts}
      title={nameOrUnknown(transmission.speakerName)}
      subtitle={describeTarget(transmission)}
      onClose={onClose}>
      <View style={styles.inset}>
        <AppText variant="label">
          {listFacts(shortTime(transmission.startedAt), describeResult(transmission))}
        </AppText>
        {!showsReceipts && (
          <AppText variant="quiet">{t`Only the speaker and the foremen can see who heard.`}</AppText>
        )}
      </View>
      {showsReceipts && <Receipts id={transmission.id} onCallAgain={onCallAgain} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: {marginHorizontal: SPACING.gutter, marginVertical: SPACING.sm},
});
