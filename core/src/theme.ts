import type { TicketStatus } from './kinds';
import type { OrderStatus } from './rules/order-states';

export const colors = {
  white: '#FFFFFF',
  brand: '#F7CA21',
  'brand-deep': '#E0AE0A',
  'brand-soft': '#FFF2BF',
  'brand-tint': '#FFFBEA',
  ink: '#111214',
  slate: '#39435C',
  muted: '#5A6580',
  tile: '#F5F6F9',
  chip: '#ECEFF6',
  line: '#E6E9F0',
  'input-line': '#A4AAB7',
  frozen: '#1660C8',
  'frozen-tint': '#DFEDFC',
  chilled: '#0B7466',
  'chilled-tint': '#DDF5F0',
  danger: '#C8231A',
  'danger-tint': '#FEE7E5',
  success: '#166534',
  'success-tint': '#E1F6E7',
  night: '#0E0E0E',
  'night-top': '#262626',
  'night-card': '#1E1E1E',
  'night-line': '#707684',
  'night-muted': '#C3C8D4',
  'night-danger': '#FF9C94',
} as const;

export type ColorName = keyof typeof colors;

type Tone = 'neutral' | 'brand' | 'danger' | 'success';

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  requested: 'neutral',
  unassigned: 'danger',
  assigned: 'brand',
  at_pickup: 'brand',
  in_transit: 'brand',
  at_dropoff: 'brand',
  delivered: 'success',
  cancelled: 'neutral',
};

export const TICKET_TONES: Record<TicketStatus, Tone> = {
  open: 'brand',
  answered: 'success',
  closed: 'neutral',
};

const size = (font: number, line: number): [string, string] => [`${font}px`, `${line}px`];

/** The Tailwind preset of the phone app and the back office. */
export const tailwindPreset = {
  theme: {
    colors: { transparent: 'transparent', ...colors },
    fontSize: {
      hero: size(52, 64),
      display: size(24, 32),
      title: size(20, 28),
      heading: size(17, 24),
      body: size(15, 22),
      label: size(13, 19),
      caption: size(12, 17),
    },
    extend: {
      borderRadius: { card: '16px', sheet: '24px' },
      spacing: { edge: '20px', touch: '44px', button: '54px', stage: '72px' },
    },
  },
};
