import type {ReactElement} from 'react';

import {Button, type IconName, IconTile, Row, showToast} from 'src/components';
import {COLORS} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';

import type {Check} from './checks';

const MARKS: Record<Check['verdict'], {name: IconName; ground: string; color: string}> = {
  good: {name: 'check', ground: COLORS.fill, color: COLORS.green},
  risk: {name: 'alert-triangle', ground: COLORS.cream, color: COLORS.amber},
  stops: {name: 'x', ground: COLORS.red, color: COLORS.white},
  unknown: {name: 'help-circle', ground: COLORS.fill, color: COLORS.slate},
};

export default function CheckRow({title, check}: {title: string; check: Check}): ReactElement {
  const {verdict, detail, fix} = check;
  const fixing = useAction(() => fix?.onPress(), showToast);
  return (
    <Row
      left={<IconTile size={40} {...MARKS[verdict]} />}
      title={title}
      subtitle={detail}
      accessory={
        fix && (
          <Button
            compact
            kind="secondary"
            title={fix.title}
            aria-label={`${fix.title}: ${title}`}
            onPress={() => fixing.run()}
          />
        )
      }
    />
  );
}
