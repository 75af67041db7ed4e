export const OWNER_TYPES = ['resolveRefund', 'setAgentRefundLimit']

export const FIELDS_BY_TYPE = {
  dismissOrderAction: { actionId: 'action-1' },
  pinOrder: { threadKind: 'ticket' },
  refundOrder: { refundId: 'refund-1', amount: 100 },
  resolveRefund: { actionId: 'refund-1', isRefunded: true },
  setAgentRefundLimit: { amount: 100 },
  updateOrderAddress: { address: ['1 Birch Road'] },
}
