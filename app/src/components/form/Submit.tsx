import type { ReactNode } from 'react';
import { useOnline } from '../../features/connection';
import { Button, type ButtonProps } from '../Button';
import { NeedsConnection } from '../NeedsConnection';
import { FailureNotice } from '../Notice';

/** A button that needs the server, below the reason why it failed or is blocked. */
export function Submit({ error, ...button }: ButtonProps & { error?: { message?: string } }): ReactNode {
  const online = useOnline();
  return (
    <>
      <FailureNotice error={error} />
      <NeedsConnection />
      <Button {...button} disabled={button.disabled || !online} />
    </>
  );
}
