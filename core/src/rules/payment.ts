import type { BusinessType, PaymentMethod, PaymentStatus } from '../kinds';

/** A wallet order whose hold was refused is not offered to drivers. */
export function isCovered(order: { paymentMethod: PaymentMethod; paymentStatus: PaymentStatus }): boolean {
  return order.paymentMethod !== 'wallet' || order.paymentStatus !== 'unpaid';
}

export function mayPayByInvoice(user: {
  businessName: string | null;
  businessType: BusinessType | null;
}): boolean {
  return user.businessName !== null && user.businessType !== null && user.businessType !== 'individual';
}
