import type { ReactElement } from 'react';

import { GpsFailureNotice } from '@/components/gps-failure-notice';
import { ListGroup } from '@/components/ui/list-group';

import { GpsRow } from './gps-row';

export function GpsOption({ onLocated }: { onLocated(): void }): ReactElement {
  return (
    <>
      <ListGroup>
        <GpsRow onLocated={onLocated} />
      </ListGroup>
      <GpsFailureNotice />
    </>
  );
}
