import { aTransaction } from '../support';

export const aRequest = (amount = 2000) => ({
  studentId: 'student-1',
  amount,
  siblings: [],
});

const aShare = fields =>
  aTransaction({
    type: 'topup_online',
    category: 'topup',
    method: 'card_online',
    amount: 2000,
    mealDate: null,
    paidByMe: true,
    topupId: 'topup-1',
    ...fields,
  });

export const aTopup = (fields = {}) => ({
  id: 'topup-1',
  status: 'pending',
  detail: 'awaiting_payment',
  amount: 2000,
  currency: 'EUR',
  paymentUrl: 'https://pay.example.test/1',
  payable: true,
  reference: 'pay_1',
  createdAt: '2026-10-05T10:00:00.000Z',
  transactions: [aShare({ status: 'pending', seq: null, balanceAfter: null })],
  ...fields,
});

export const aPaidTopup = () =>
  aTopup({
    status: 'succeeded',
    detail: null,
    payable: false,
    transactions: [aShare({})],
  });
