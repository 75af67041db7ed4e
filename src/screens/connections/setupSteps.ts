import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'

export const SETUP_STEPS: Record<ConnectionKind, string[]> = {
  shopify: [
    'In your Shopify admin, open Settings › Notifications › Webhooks.',
    'Create a webhook in JSON format, with the webhook address as its URL, for each of these events: Order creation, Order update, Order deletion, Refund create, Customer creation, Customer update, Checkout creation, Checkout update and Checkout deletion.',
    'Under the list, Shopify shows the key that your webhooks are signed with. Paste it into Tilldesk as the secret, and save.',
    'For your earlier orders, export them in Shopify as a CSV file, and tap Import order history on the saved connection.',
  ],
  woocommerce: [
    'In WordPress, open WooCommerce › Settings › Advanced › Webhooks.',
    'Add an active webhook for each of these topics: Order created, Order updated, Order deleted, Order restored, Customer created and Customer updated.',
    'Give each one the webhook address as its Delivery URL, and the same secret. Then save in Tilldesk.',
    'WooCommerce does not report carts, and it turns a webhook off after repeated failures. Look there first if orders stop arriving.',
  ],
  storefront: [
    'Give the webhook address and the secret to whoever builds your site. Then save in Tilldesk.',
    'Your site posts each order, cart, member, contact form and chat message to that address as one JSON event. Send a cart each time it changes, and a member at each sign-up or edit.',
    'It signs each request: the X-Tilldesk-Signature header holds the base64 HMAC-SHA256 of the body, keyed with the secret.',
  ],
  smtp: [
    'Look up the SMTP server, port and security setting in your mail provider’s help pages.',
    'Use a login that may send from your sender addresses. With two-step verification, create an app password for it.',
    'Save, then tap Test connection.',
  ],
  imap: [
    'Turn on IMAP for the mailbox that receives mail for your sender addresses.',
    'Sign in with its password, an app password, or in the browser.',
    'New mail shows within a few minutes, and so do replies that you write in another mail app. Tilldesk’s own mail goes in your Sent folder.',
  ],
  email: [
    'Give the webhook address and the secret to whoever runs your mail server. Then save in Tilldesk.',
    'The server posts each incoming message to that address, raw and unchanged, as application/octet-stream.',
    'It signs each request: the X-Tilldesk-Signature header holds the base64 HMAC-SHA256 of the body, keyed with the secret.',
  ],
  sms: [
    'Install SMS Gateway for Android on a phone with your shop’s SIM card, and connect it to your gateway server.',
    'Enter the server’s address, the username and password that the app shows, and the Signing Key from its Settings › Webhooks.',
    'Save, then tap Test connection. The test also tells the gateway to pass incoming texts to Tilldesk.',
  ],
  ai: [
    'Choose a provider, or your own server, with an OpenAI-compatible API. Conversations are sent there when someone uses an AI tool on them.',
    'Enter its address, the name of the model and, if it needs one, an API key.',
    'Save, then tap Test connection.',
  ],
}
