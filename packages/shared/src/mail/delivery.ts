import { z } from 'zod';

export const deliverySchema = z.enum(['waiting', 'sent', 'not_set_up', 'failed']);
export type Delivery = z.output<typeof deliverySchema>;

export const DELIVERY_LABELS: Record<Delivery, string> = {
  waiting: 'Email is waiting to be sent',
  sent: 'Email sent',
  not_set_up: 'Not delivered: email is not set up',
  failed: 'Not delivered: the mail server refused it',
};
