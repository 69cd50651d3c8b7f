import type { Printable } from '@frostlane/core';
import { mdiPrinterOutline } from '@mdi/js';
import { type ReactNode, useRef } from 'react';
import type { Read } from '../store/use-read';
import { Button } from './Button';
import { CARD } from './Card';
import { Page } from './Page';
import { Pending } from './states';

interface PrintPageProps {
  title: string;
  parent: string;
  read: Read<Printable>;
  controls?: ReactNode;
}

/** Shows one of the server's documents. The browser's print dialog also saves it as a PDF. */
export function PrintPage({ title, parent, read, controls }: PrintPageProps): ReactNode {
  const { data } = read;
  const sheet = useRef<HTMLIFrameElement>(null);
  const print = data && (() => sheet.current?.contentWindow?.print());
  return (
    <Page
      fills
      title={title}
      parent={parent}
      actions={
        <>
          {controls}
          <Button tone="primary" icon={mdiPrinterOutline} label="Print" onClick={print} />
        </>
      }
    >
      <div className={`${CARD} flex-1 overflow-hidden`}>
        {data && (
          <iframe
            key={data.fileName}
            ref={sheet}
            title={title}
            srcDoc={data.html}
            sandbox="allow-same-origin allow-modals"
            className="size-full"
          />
        )}
        {!data && <Pending read={read} />}
      </div>
    </Page>
  );
}
