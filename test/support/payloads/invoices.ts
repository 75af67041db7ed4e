export const OWNER_TYPES = ['deleteInvoice', 'updateSellerDetails']
