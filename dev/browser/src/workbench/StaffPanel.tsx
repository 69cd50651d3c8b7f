import { Pill } from '@frostlane/app/src/components/form/Pill';
import { deskRoutes } from '@frostlane/dev-server/desk-routes';
import type { ReactNode } from 'react';
import { Panel, Row } from './Panel';
import type { Desk } from './use-desk';

export function StaffPanel({ desk }: { desk: Desk }): ReactNode {
  return (
    <Panel icon="shield-account-outline" title="As staff">
      {desk.driversToApprove.map(({ id, title, about }) => (
        <Row key={id} title={title} about={about}>
          <Pill label="Approve" onPress={() => desk.act(deskRoutes.approve, { id })} />
        </Row>
      ))}
      {desk.customers.map(({ id, title, about }) => (
        <Row key={id} title={title} about={about}>
          <Pill label="Credit $100" onPress={() => desk.act(deskRoutes.credit, { id })} />
        </Row>
      ))}
      <a href={desk.officeUrl} target="_blank" className="py-2 font-semibold text-label underline">
        Open the back office ↗
      </a>
    </Panel>
  );
}
