import { FLASHES_PER_SECOND } from '@arena/shared';
import type { ReactNode } from 'react';
import { AppText, Card, Column, Icon, Row } from '..';

export function FlashWarning(): ReactNode {
  return (
    <Card stripe="waiting">
      <Row>
        <Icon name="warning-outline" size={22} ink="waiting" />
        <Column grow>
          <AppText variant="heading" role="heading">
            Warning: flashing lights
          </AppText>
        </Column>
      </Row>
      <AppText>
        {`Your screen will flash and strobe, up to ${FLASHES_PER_SECOND} times a second. Do not join if you, or anyone near you, has photosensitive epilepsy or is affected by flashing light. Leave at once if you feel unwell.`}
      </AppText>
    </Card>
  );
}
