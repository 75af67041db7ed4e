import { createSharedFile } from './shareFile'

it.each([
  ['Invoice [1042].pdf', 'Invoice%20%5B1042%5D.pdf'],
  ['100% {a^b} `#1`.pdf', '100%25%20%7Ba%5Eb%7D%20%60%231%60.pdf'],
])('gives %s a URI that java.net.URI accepts', (fileName, expected) => {
  expect(createSharedFile(fileName).uri.split('/').at(-1)).toBe(expected)
})
