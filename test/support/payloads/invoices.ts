export const OWNER_TYPES = ['deleteInvoice', 'updateSellerDetails']

export const RECORD_ID_FIELDS = ['creditNoteId']

export const FIELDS_BY_TYPE = {
  recordInvoicePayment: { paymentId: 'payment', amount: 100, date: '2027-01-01' },
  recordInvoiceRepayment: { paymentId: 'repayment', amount: 100, date: '2027-01-01' },
  removeInvoicePayment: { paymentId: 'payment' },
}
