import type { ApiRoute, ArgsOf } from '@frostlane/core';
import { type ReactNode, type SyntheticEvent, useEffect, useId, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { toastChanged } from '../store/session';
import { useOfficeDispatch } from '../store/store';
import { useRouteForm } from '../store/use-route-form';
import { Button, type ButtonLook } from './Button';
import { Form, FormFault, Submit } from './form';

interface ActionProps<Route extends ApiRoute> extends ButtonLook {
  route: Route;
  /** The ids that the route needs, and what its fields start with. */
  start: Partial<ArgsOf<Route>>;
  /** Whether the button shows. A dialog that is open stays, with what was typed in it. */
  offered?: boolean;
  title: string;
  /** What will happen, and who will hear of it. */
  effect: string;
  confirm: string;
  done: string;
  children?: ReactNode;
}

/** What is typed first replaces the value that the field starts with, rather than adding digits to it. */
function show(dialog: HTMLDialogElement): void {
  dialog.showModal();
  const first = dialog.querySelector<HTMLInputElement>('input:not([type=radio]), input:checked');
  first?.focus();
  first?.select();
}

/** Stands in for a dialog's fields while there is nothing to confirm, and takes its button away. */
export function NothingToConfirm({ children }: { children: ReactNode }): ReactNode {
  return <div className="[&~*_[type=submit]]:hidden">{children}</div>;
}

function ActionDialog<Route extends ApiRoute>({
  onClosed,
  ...action
}: ActionProps<Route> & { onClosed(): void }): ReactNode {
  const id = useId();
  const dispatch = useOfficeDispatch();
  const dialog = useRef<HTMLDialogElement>(null);
  const [typed, setTyped] = useState<'nothing' | 'something' | 'warned'>('nothing');
  const form = useRouteForm(action.route, action.start, () => {
    dispatch(toastChanged({ text: action.done }));
    dialog.current?.close();
  });
  useEffect(() => void (dialog.current && show(dialog.current)), []);

  function leave(escape?: SyntheticEvent): void {
    escape?.preventDefault();
    if (typed === 'something') setTyped('warned');
    else dialog.current?.close();
  }

  return createPortal(
    <dialog
      ref={dialog}
      aria-labelledby={`${id}-title`}
      aria-describedby={`${id}-effect`}
      onInput={({ target }) => (target as HTMLInputElement).type !== 'radio' && setTyped('something')}
      onCancel={leave}
      onClose={onClosed}
      className="w-[520px] rounded-sheet p-7 text-ink shadow-2xl backdrop:bg-ink/50"
    >
      <h2 id={`${id}-title`} className="text-title font-semibold">
        {action.title}
      </h2>
      <p id={`${id}-effect`} className="mb-5 mt-1 text-label text-muted">
        {action.effect}
      </p>
      <Form form={form}>
        {action.children}
        <FormFault />
        <div className="mt-2 flex items-center justify-end gap-2.5">
          <p role="status" className="flex-1 text-label font-medium">
            {typed === 'warned' && 'Discard what you typed?'}
          </p>
          <Button
            tone={typed === 'warned' ? 'danger' : 'plain'}
            label={typed === 'warned' ? 'Discard' : 'Not now'}
            onClick={leave}
          />
          <Submit tone={action.tone === 'danger' ? 'destroy' : 'primary'} label={action.confirm} />
        </div>
      </Form>
    </dialog>,
    document.body,
  );
}

/** A button that asks, in a dialog, for what its route needs, and then calls it. */
export function Action<Route extends ApiRoute>(action: ActionProps<Route>): ReactNode {
  const { label, tone, icon, offered = true } = action;
  const [open, setOpen] = useState(false);
  return (
    <>
      {offered && <Button label={label} tone={tone} icon={icon} onClick={() => setOpen(true)} />}
      {open && <ActionDialog {...action} onClosed={() => setOpen(false)} />}
    </>
  );
}
