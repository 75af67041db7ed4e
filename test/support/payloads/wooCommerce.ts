import { getStandInShop } from '@dev/client/wooCommerce'

export const FIELDS_BY_TYPE = {
  authorizeWooCommerce: {
    baseUrl: getStandInShop('empty').baseUrl,
    appUrl: 'tilldesk://signed-in',
  },
  syncWooCommerce: {},
}

export const OWNER_TYPES = Object.keys(FIELDS_BY_TYPE)
