jest.mock('@/services/createId', () => ({}))
const { createConnectionFormSchema } = jest.requireActual('./connectionForm')

const CONNECTION = { publicSettings: { baseUrl: 'https://ai.example/v1', model: 'small' } }

function parseAiForm(baseUrl, options) {
  const schema = createConnectionFormSchema('ai', CONNECTION, options)
  return schema.safeParse({ baseUrl, model: 'small', apiKey: '' })
}

it('keeps the AI key when the path of the address is corrected', () => {
  expect(parseAiForm('https://ai.example/api/v1').data.apiKey).toBe('<stored secret>')
})

it('asks for the AI key when the server is corrected', () => {
  expect(parseAiForm('https://api.ai.example/v1').error.issues).toMatchObject([
    { path: ['apiKey'], message: 'Enter the key for this server' },
  ])
})

it('erases the AI key when the owner says that the server needs none', () => {
  expect(parseAiForm('https://api.ai.example/v1', { needsNoKey: true }).data.apiKey).toBe('')
})
