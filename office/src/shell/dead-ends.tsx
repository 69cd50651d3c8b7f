import type { ReactNode } from 'react';
import { Button, LinkButton } from '../components/Button';
import { Page } from '../components/Page';
import { Blocked } from '../components/states';
import { BareFrame } from './Frame';

export function NoSuchPage(): ReactNode {
  return (
    <Page title="Page not found">
      <Blocked title="This address leads nowhere" hint="Check it for a typing slip.">
        <LinkButton to="/" tone="primary" label="Go to the live board" />
      </Blocked>
    </Page>
  );
}

export function PageCrashed(): ReactNode {
  return (
    <div role="alert" className="m-auto">
      <Blocked title="Something went wrong" hint="Nothing that you saved is lost.">
        <Button tone="primary" label="Reload" onClick={() => location.reload()} />
      </Blocked>
    </div>
  );
}

export function OfficeCrashed(): ReactNode {
  return (
    <BareFrame>
      <PageCrashed />
    </BareFrame>
  );
}
