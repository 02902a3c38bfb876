import type { ModuleId } from './access';

export interface Entitlement {
  module: ModuleId;
  source: 'purchase' | 'restore';
  paymentId: string;
  grantedAt: number;
}
