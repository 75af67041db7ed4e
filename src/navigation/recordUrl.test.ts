import { parseRecordUrl } from './recordUrl'

it.each([
  'tilldesk://businesses/b1/order/b1.o-7',
  'tilldesk://businesses/b1/order/b1.o-7/?source=mail#top',
  'exp://phone.example:8081/--/businesses/b1/order/b1.o-7',
])('reads the record of %s', (url) => {
  expect(parseRecordUrl(url)).toEqual({ businessId: 'b1', kind: 'order', id: 'b1.o-7' })
})

it.each([
  'tilldesk://',
  'tilldesk://signed-in?state=/businesses/b1/order/o1',
  'tilldesk://businesses/b1/order',
  'tilldesk://businesses/b1/secret/s1',
  'tilldesk://businesses/b1/order/..%2Fo1',
])('ignores %s', (url) => {
  expect(parseRecordUrl(url)).toBeUndefined()
})
