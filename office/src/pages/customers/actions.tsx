import { type Account, type Money, staffCustomerRoutes } from '@frostlane/core';
import { mdiPlus } from '@mdi/js';
import type { ReactNode } from 'react';
import { Action } from '../../components/Action';
import { Field } from '../../components/form';
import { nameOf } from '../../components/people';
import { useSpelling } from '../../shell/context';

export function WalletActions({ customer }: { customer: Account }): ReactNode {
  const { money } = useSpelling();
  const { id, available, transferReference } = customer;
  return (
    <>
      <Action
        route={staffCustomerRoutes.debit}
        start={{ id }}
        label="Debit wallet"
        title={`Debit ${nameOf(customer)}`}
        effect={`For a payout that you make by bank, or a credit made by mistake. ${money(available)} is available.`}
        confirm="Debit"
        done="The wallet was debited"
      >
        <Field name="amount" label="Amount" inputMode="decimal" />
        <Field name="reason" label="Reason" hint="The customer will read this." />
      </Action>
      <Action
        route={staffCustomerRoutes.credit}
        start={{ id }}
        tone="primary"
        icon={mdiPlus}
        label="Credit wallet"
        title={`Credit ${nameOf(customer)}`}
        effect={`Do this once a transfer marked ${transferReference} has reached the bank. The customer can spend it at once.`}
        confirm="Credit"
        done="The wallet was credited"
      >
        <Field name="amount" label="Amount" inputMode="decimal" />
        <Field
          name="reference"
          label="Transfer reference"
          hint="As on the bank statement. The customer will read this."
        />
      </Action>
    </>
  );
}

export function CreditLimitActions({ customer, limit }: { customer: Account; limit: Money }): ReactNode {
  const { id, ownCreditLimit, deletionRequestedAt } = customer;
  if (deletionRequestedAt) return null;
  return (
    <>
      <Action
        route={staffCustomerRoutes.setCreditLimit}
        start={{ id, creditLimit: limit }}
        label="Change limit"
        title="Change the credit limit"
        effect="A lower limit stops new invoice orders, and leaves booked ones alone."
        confirm="Save"
        done="The credit limit was changed"
      >
        <Field
          name="creditLimit"
          label="Credit limit"
          inputMode="decimal"
          hint="Enter 0 to allow no invoices."
        />
      </Action>
      <Action
        route={staffCustomerRoutes.resetCreditLimit}
        start={{ id }}
        offered={ownCreditLimit !== null}
        tone="quiet"
        label="Use the default"
        title="Use the default credit limit?"
        effect="This customer’s limit will follow the one under Tariffs."
        confirm="Use the default"
        done="The default limit applies"
      />
    </>
  );
}
