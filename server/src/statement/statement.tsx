import { tz } from '@date-fns/tz';
import { formatMoney, type Printable, sumMoney } from '@frostlane/core';
import { colors } from '@frostlane/core/theme';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { viewCustomer } from '../payments/accounts';
import { printablePage } from '../print/page';
import type { Context } from '../services';
import { readMonth } from './month';
import { DeliveryLines, type Spelling, WalletLines } from './lines';

const STYLE = `
.lines { table-layout: fixed; }
.lines :is(th, td) { padding: 1.2mm 2mm 1.2mm 0; }
.lines tbody tr { border-top: 1px solid ${colors.line}; }
.lines tr > :last-child { width: 28mm; padding-right: 0; text-align: right; }
.lines thead :nth-child(1) { width: 15mm; }
.lines thead :nth-child(2) { width: 21mm; }
.lines thead :nth-child(4) { width: 35mm; }
`;

export async function monthlyStatement(
  context: Context,
  customerId: string,
  month: string,
): Promise<Printable> {
  const customer = await viewCustomer(context, customerId);
  const figures = await readMonth(context, customerId, month);
  const { unpaid, unpaidBefore } = figures.deliveries;
  const { TIME_ZONE, CURRENCY } = context.settings;
  const calendar = new Intl.DateTimeFormat('en-GB', { timeZone: TIME_ZONE, day: 'numeric', month: 'short' });
  const spelling: Spelling = {
    money: (amount) => formatMoney(amount, CURRENCY),
    day: (at) => calendar.format(new Date(at)),
  };

  return printablePage({
    title: `Statement ${customer.transferReference} ${format(parseISO(month), 'MMMM yyyy')}`,
    subtitle: `Issued on ${format(context.now, 'd MMMM yyyy', { in: tz(TIME_ZONE) })}`,
    style: STYLE,
    body: (
      <>
        <div className="columns">
          <section className="card">
            <h2>Customer</h2>
            {[customer.businessName, customer.name, customer.authSubject].map((line, index) => (
              <p key={index}>
                <bdi>{line}</bdi>
              </p>
            ))}
          </section>
          <section className="card">
            <h2>To pay</h2>
            <table>
              <tbody>
                <tr>
                  <td>Unpaid from earlier months</td>
                  <td className="figure">{spelling.money(unpaidBefore)}</td>
                </tr>
                <tr>
                  <td>Unpaid from this month</td>
                  <td className="figure">{spelling.money(unpaid)}</td>
                </tr>
              </tbody>
              <tfoot>
                <tr>
                  <th>Total due</th>
                  <th className="figure">{spelling.money(sumMoney([unpaidBefore, unpaid]))}</th>
                </tr>
              </tfoot>
            </table>
          </section>
        </div>
        <DeliveryLines {...figures} {...spelling} />
        <WalletLines {...figures} {...spelling} />
      </>
    ),
    footer: `Payments are as they stood on the day of issue · Days are in the ${TIME_ZONE.replaceAll('_', ' ')} time zone`,
  });
}
