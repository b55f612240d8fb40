import type {ReactElement} from 'react';

import {type IconName, IconTile, Row} from 'src/components';
import type {RowProps} from 'src/components/layout/Row';

export default function MenuRow({icon, ...row}: RowProps & {icon: IconName}): ReactElement {
  return (
    <Row
      aria-label={row.title}
      left={<IconTile name={icon} size={40} color={row.titleColor} />}
      {...row}
    />
  );
}
