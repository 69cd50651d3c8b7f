import { Children, createContext, type ReactNode, use } from 'react';

/** "−18.0 °C", "0 to 5 °C", "3,500 kg", "7 min". */
const QUANTITY = /−?\b(?:\d{1,3} to )?\d[\d,.]{0,8} (?:%|(?:°C|kg|k?m|s|min|(?:minute|hour|day|pallet)s?)\b)/;
const DAY = /\b\d\d? [A-Z][a-z]{2} \d{4}\b/;
const PHONE_NUMBER = /\+\d(?: ?\d){6,14}\b/;
const ORDER_NUMBER = /\bFL-\d{1,9}\b/;
const KINDS = [QUANTITY, DAY, PHONE_NUMBER, ORDER_NUMBER];

/** What must not break across lines. */
export const FIGURE = new RegExp(`(${KINDS.map(({ source }) => source).join('|')})`, 'g');

const withNoBreakSpaces = (text: string): ReactNode =>
  text.replace(FIGURE, (figure) => figure.replaceAll(' ', '\u00a0'));

/** How the figures of a text are kept whole. On a phone, the only way is to change their spaces. */
export const FigureBinder = createContext(withNoBreakSpaces);

/** Binding as text is drawn also reaches the server's words, and leaves what is stored and sent plain. */
export function useBoundFigures(children: ReactNode): ReactNode {
  const bind = use(FigureBinder);
  if (typeof children === 'string') return bind(children);
  return Children.map(children, (child) => (typeof child === 'string' ? bind(child) : child));
}
