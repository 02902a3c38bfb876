import { eq } from 'drizzle-orm';

import type { QueryRunner } from '../database/database.ts';
import { orderDevices } from './tables.ts';

/** Includes the device that bought the module. */
const MAX_DEVICE_COUNT = 5;

/** Returns false when the order has no room for the device. The caller holds the order's lock. */
export async function registerDevice(
  transaction: QueryRunner,
  orderId: string,
  deviceId: string,
): Promise<boolean> {
  const devices = await transaction
    .select({ id: orderDevices.deviceId })
    .from(orderDevices)
    .where(eq(orderDevices.orderId, orderId));
  if (devices.some(({ id }) => id === deviceId)) return true;
  if (devices.length >= MAX_DEVICE_COUNT) return false;
  await transaction.insert(orderDevices).values({ orderId, deviceId });
  return true;
}
