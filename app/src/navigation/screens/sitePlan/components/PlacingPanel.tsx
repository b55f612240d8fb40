import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {allowedWidth, turnedBy} from '@jobsite/core/map';
import {PLAN_LIMITS} from '@jobsite/core/protocol';
import {Button, FieldError} from 'src/components';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useAction} from 'src/hooks/ui/useAction';

import type {PlanDraft, PlanDrafting} from '../usePlanDraft';
import ButtonRow from './ButtonRow';
import Dial from './Dial';
import PageSheet from './PageSheet';

/** The width's slider counts in steps of 1%, so that it suits a house and a highway alike. */
const stepsOf = (widthM: number): number => 100 * Math.log(widthM);

export default function PlacingPanel({
  draft,
  place,
  save,
  discard,
  turnToPage,
}: PlanDrafting & {draft: PlanDraft}): ReactElement {
  const {present} = useSheetHost();
  const saving = useAction(save);
  const {placement, upload} = draft;
  const metres = i18n.number(Math.round(placement.widthM));
  const [page, pageCount] = upload ? [upload.page, upload.preview.pageCount] : [1, 1];
  return (
    <>
      {pageCount > 1 && (
        <Button
          compact
          kind="secondary"
          icon="file-text"
          title={t`Page ${page} of ${pageCount}. Change`}
          onPress={() => present(<PageSheet pageCount={pageCount} onPick={turnToPage} />)}
        />
      )}
      <Dial
        label={t`Width`}
        reading={t`${metres} m`}
        value={stepsOf(placement.widthM)}
        range={[stepsOf(PLAN_LIMITS.minWidthM), stepsOf(PLAN_LIMITS.maxWidthM)]}
        step={1}
        down={{icon: 'minus', label: t`Smaller`}}
        up={{icon: 'plus', label: t`Larger`}}
        onChange={steps => place({...placement, widthM: allowedWidth(Math.exp(steps / 100))})}
      />
      <Dial
        label={t`Turn`}
        reading={`${Math.round(placement.bearing)}°`}
        value={placement.bearing}
        range={[0, 359]}
        step={1}
        down={{icon: 'rotate-ccw', label: t`Turn left`}}
        up={{icon: 'rotate-cw', label: t`Turn right`}}
        onChange={degrees => place({...placement, bearing: turnedBy(0, Math.round(degrees))})}
      />
      <FieldError message={saving.error} />
      <ButtonRow
        buttons={[
          {kind: 'secondary', title: t`Cancel`, onPress: discard},
          {title: t`Save plan`, busy: saving.busy, onPress: saving.run},
        ]}
      />
    </>
  );
}
