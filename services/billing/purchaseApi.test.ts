import { createPurchaseApi } from './purchaseApi';
import { ApiError } from '../api/apiError';

const getDeviceId = async () => 'device-1';

test('retries once after a refused token', async () => {
  const request = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('unauthorized', 'The token is revoked'))
    .mockResolvedValueOnce({ payments: [{ paymentId: 'payment-1' }] });
  const payments = await createPurchaseApi({ request }, getDeviceId).getPayments([], []);
  expect(payments).toEqual([{ paymentId: 'payment-1' }]);
});

test('does not repeat a checkout after any other error', async () => {
  const request = jest.fn().mockRejectedValue(new ApiError('offline', 'Timeout'));
  await expect(createPurchaseApi({ request }, getDeviceId).startCheckout(1, [])).rejects.toThrow();
  expect(request).toHaveBeenCalledTimes(1);
});

test('sends the device id only with references', async () => {
  const request = jest.fn().mockResolvedValue({ payments: [] });
  const api = createPurchaseApi({ request }, getDeviceId);
  await api.getPayments([], ['payment-1']);
  await api.getPayments(['A', 'B'], []);
  expect(request.mock.calls.map(([, , { headers }]) => headers)).toEqual([
    { 'x-payment-ids': 'payment-1' },
    { 'x-device-id': 'device-1', 'x-payment-references': 'A,B' },
  ]);
});
