import { type ApiRoute, type ArgsOf, type Problem, type ResultOf, toRequest } from '@frostlane/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type BaseSyntheticEvent, useRef } from 'react';
import { type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { api } from './api';

export interface RouteForm {
  fields: UseFormReturn;
  submit(event?: BaseSyntheticEvent): void;
}

const DONE_ALREADY = 'Your first try did go through, before you changed the form. Check the result first';

/**
 * A form that is checked by its route's own schema. It keeps one Idempotency-Key until it succeeds, so
 * neither a double click nor a retry after a lost answer acts twice.
 */
export function useRouteForm<Route extends ApiRoute>(
  route: Route,
  start: Partial<ArgsOf<Route>>,
  onDone: (result: ResultOf<Route>) => void,
): RouteForm {
  const [write] = api.useWriteMutation();
  const requestKey = useRef(crypto.randomUUID());
  const schema = route.body as z.ZodType<FieldValues, FieldValues> | undefined;
  const fields = useForm({
    defaultValues: start as FieldValues,
    resolver: schema && zodResolver(schema, undefined, { raw: true }),
  });

  function show({ code, message, fields: faults = {} }: Problem): void {
    const own = Object.entries(faults).filter(([name]) => name in fields.getValues());
    for (const [name, fault] of own) fields.setError(name, { message: fault }, { shouldFocus: true });
    if (own.length === 0)
      fields.setError('root', { message: code === 'key_reused' ? DONE_ALREADY : message });
  }

  const submit = fields.handleSubmit(async (values) => {
    const key = requestKey.current;
    const { data, error } = await write({ ...toRequest(route, values as ArgsOf<Route>), requestKey: key });
    if (error) return show(error as Problem);
    if (key !== requestKey.current) return;
    requestKey.current = crypto.randomUUID();
    onDone(data as ResultOf<Route>);
  });

  return { fields, submit: (event) => void submit(event) };
}
