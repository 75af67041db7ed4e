import { setUpComposer } from './composer'
import { setUpDraft } from './draft'
import { setUpHistory } from './history'
import { setUpPanel } from './panel'
import { recordActivity } from './polling'
import { setUpStartForm } from './startForm'
import { showCurrentView } from './view'

setUpStartForm()
setUpComposer()
setUpDraft()
setUpHistory()
setUpPanel(recordActivity)

// Another mailed link differs only in its fragment.
window.addEventListener('hashchange', () => location.reload())
window.addEventListener('online', recordActivity)
document.addEventListener('visibilitychange', recordActivity)

showCurrentView()
recordActivity()
