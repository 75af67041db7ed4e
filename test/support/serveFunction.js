// Serves one request with the function `process.argv[3]` of the module `process.argv[2]`, as a new
// instance does. It sends its parent the port, and then the paths of the modules that it loaded.
const { Session } = require('node:inspector')
const express = require('express')

const [modulePath, functionName] = process.argv.slice(2)

/** Unlike `require.cache`, the debugger also lists ES modules. */
function listScriptUrls() {
  const urls = []
  const session = new Session()
  session.connect()
  session.on('Debugger.scriptParsed', ({ params }) => urls.push(params.url))
  session.post('Debugger.enable')
  return urls
}

const server = express()
  .use(express.raw({ type: '*/*', verify: (request, _, body) => (request.rawBody = body) }))
  .use(require(modulePath)[functionName])
  .listen(0, '127.0.0.1', () => process.send(server.address().port))

process.once('message', () =>
  process.send([...Object.keys(require.cache), ...listScriptUrls()], () => process.exit()),
)
