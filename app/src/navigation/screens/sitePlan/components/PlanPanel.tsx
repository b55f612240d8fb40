import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {api} from 'src/apis';
import {AppText, Button, ConfirmSheet, FieldError} from 'src/components';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useAction} from 'src/hooks/ui/useAction';

import {PHOTO_SOURCES} from '../../profile/helpers/device';
import {LIMIT_MB, type PlanSource} from '../helpers/pickPlanFile';
import type {PlanDrafting} from '../usePlanDraft';
import ButtonRow from './ButtonRow';

interface Props extends Pick<PlanDrafting, 'pick' | 'progress'> {
  siteId: string;
  hasPlan: boolean;
  /** Null until this device has the plan. */
  onAdjust: (() => void) | null;
}

/** A browser's file picker offers the photos and the camera too. */
const SOURCES: PlanSource[] = PHOTO_SOURCES.includes('camera')
  ? ['file', 'library', 'camera']
  : ['file'];

function describeProgress(progress: number): string {
  const percent = Math.round(100 * progress);
  return percent < 100 ? t`Sending the file: ${percent}%` : t`Reading the drawing…`;
}

export default function PlanPanel({
  siteId,
  hasPlan,
  onAdjust,
  pick,
  progress,
}: Props): ReactElement {
  const {present, dismiss} = useSheetHost();
  const picking = useAction(pick);
  const sources = {
    file: {icon: 'file-plus', title: hasPlan ? t`New file` : t`Choose a file`},
    library: {icon: 'image', title: t`Photos`},
    camera: {icon: 'camera', title: t`Camera`},
  } as const;
  const askToRemove = (): void =>
    present(
      <ConfirmSheet
        title={t`Remove the site plan?`}
        message={t`It goes from everyone's map. The named spots stay.`}
        confirmTitle={t`Remove plan`}
        onConfirm={() => api('removePlan', {id: siteId})}
        onClose={dismiss}
      />,
    );

  return (
    <>
      <AppText role="status" variant="quiet">
        {progress !== null
          ? describeProgress(progress)
          : t`A PDF, PNG, JPEG or photo of the plan, up to ${LIMIT_MB} MB. Only approved crew can see it.`}
      </AppText>
      <FieldError message={picking.error} />
      {hasPlan && (
        <Button
          icon="move"
          title={t`Move, scale or turn`}
          busy={!onAdjust}
          onPress={() => onAdjust?.()}
        />
      )}
      <ButtonRow
        buttons={[
          ...SOURCES.map(source => ({
            ...sources[source],
            kind: hasPlan || source !== 'file' ? ('secondary' as const) : undefined,
            disabled: progress !== null,
            onPress: () => picking.run(source),
          })),
          ...(hasPlan
            ? [
                {
                  kind: 'secondary',
                  icon: 'trash-2',
                  title: t`Remove`,
                  onPress: askToRemove,
                } as const,
              ]
            : []),
        ]}
      />
    </>
  );
}
