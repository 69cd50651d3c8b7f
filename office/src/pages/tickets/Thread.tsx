import { staffTicketRoutes, type TicketMessage } from '@frostlane/core';
import { mdiSend } from '@mdi/js';
import { type ReactNode, useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { Field, Form, FormFault, Submit } from '../../components/form';
import { useSpelling } from '../../shell/context';
import { drafted, toastChanged } from '../../store/session';
import { useOfficeDispatch, useSession } from '../../store/store';
import { useRouteForm } from '../../store/use-route-form';

export function Messages({ messages, userName }: { messages: TicketMessage[]; userName: string }): ReactNode {
  const { when } = useSpelling();
  const log = useRef<HTMLDivElement>(null);
  useEffect(() => void log.current?.scrollTo({ top: log.current.scrollHeight }), [messages.length]);

  return (
    <div
      ref={log}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      className="flex max-h-[max(240px,100vh-400px)] min-h-40 flex-col gap-3 overflow-y-auto border-b pb-4"
    >
      {messages.map(({ id, fromStaff, body, at }) => (
        <div
          key={id}
          className={`flex max-w-[85%] flex-col gap-1 ${fromStaff ? 'items-end self-end' : 'items-start'}`}
        >
          <p
            dir="auto"
            className={`whitespace-pre-wrap rounded-card px-4 py-2.5 ${fromStaff ? 'rounded-br bg-brand-soft' : 'rounded-bl bg-tile'}`}
          >
            {body}
          </p>
          <p className="text-caption text-muted">
            <bdi>{fromStaff ? 'Support' : userName}</bdi> · {when(at)}
          </p>
        </div>
      ))}
    </div>
  );
}

/** What is typed is kept while staff look at another page. */
export function ReplyForm({ ticketId }: { ticketId: string }): ReactNode {
  const dispatch = useOfficeDispatch();
  const draft = useSession(({ drafts }) => drafts[ticketId] ?? '');
  const form = useRouteForm(staffTicketRoutes.reply, { id: ticketId, message: draft }, () => {
    form.fields.setValue('message', '');
    dispatch(toastChanged({ text: 'Your reply was sent' }));
  });
  const text: string = useWatch({ control: form.fields.control, name: 'message' });
  useEffect(() => void dispatch(drafted({ ticketId, text })), [dispatch, ticketId, text]);

  return (
    <Form form={form}>
      <Field name="message" label="Your reply" rows={4} />
      <FormFault />
      <div className="flex items-center justify-between gap-3">
        <p className="text-caption text-muted">Ctrl or ⌘ + Enter sends it</p>
        <Submit icon={mdiSend} label="Send reply" />
      </div>
    </Form>
  );
}
