import '@test/support/mockLogger'
import { setUpLoopbackServer } from '../../support/isolatedShop'
import { AGENT_LIMIT, runRefundSimulation } from './runRefundSimulation'
import { ORDER_TOTAL } from './startFaultyShops'

const seed = Number(process.env.SIMULATION_SEED ?? 1)
const refundCount = Number(process.env.SIMULATION_REFUNDS ?? 100)

const server = setUpLoopbackServer()

function sumAmounts(entries) {
  return entries.reduce((sum, { amount }) => sum + amount, 0)
}

/** For each invariant, the refunds or orders that violate it. */
function findViolations({ acceptedIds, payouts, orders, failures }) {
  const actions = orders.flatMap((order) =>
    order.actions.map((action) => ({ ...action, orderId: order.id })),
  )
  const getStatus = (refundId) => actions.find(({ id }) => id === refundId)?.status
  // Both people's ids for one refund start with the same number.
  const countPayouts = (id) =>
    payouts.filter(({ refundId }) => parseInt(refundId) === parseInt(id)).length
  const listOrderPayouts = ({ sourceId }) =>
    payouts.filter((payout) => payout.sourceId === sourceId)
  return {
    doubled: acceptedIds.filter((id) => countPayouts(id) > 1),
    unsettled: acceptedIds.filter(
      (id) => !['confirmed', 'refused', 'unconfirmed'].includes(getStatus(id)),
    ),
    confirmedButUnpaid: acceptedIds.filter(
      (id) => getStatus(id) === 'confirmed' && countPayouts(id) === 0,
    ),
    paidButRefused: payouts.filter(
      ({ refundId }) => !['confirmed', 'unconfirmed'].includes(getStatus(refundId)),
    ),
    unreported: actions.filter(
      ({ status, orderId }) =>
        status === 'unconfirmed' &&
        !failures.some(({ refId, userId }) => refId === orderId && userId === 'owner'),
    ),
    aboveTotal: orders.filter((order) => sumAmounts(listOrderPayouts(order)) > ORDER_TOTAL),
    aboveAgentLimit: orders.filter(
      (order) =>
        sumAmounts(listOrderPayouts(order).filter(({ refundId }) => refundId.endsWith('agent'))) >
        AGENT_LIMIT,
    ),
    wrongRefundedAmount: orders.filter(
      (order) =>
        order.refundedAmount !==
        sumAmounts(order.actions.filter(({ status }) => status === 'confirmed')),
    ),
  }
}

it(
  `pays each of ${refundCount} refunds at most once, and shows its true outcome`,
  async () => {
    const result = await runRefundSimulation(server, { seed, refundCount })

    const statuses = new Set(
      result.orders.flatMap(({ actions }) => actions.map(({ status }) => status)),
    )
    expect([...statuses].sort()).toEqual(['confirmed', 'refused', 'unconfirmed'])
    expect(result.crashCount).toBeGreaterThan(0)
    expect(
      Object.entries(findViolations(result)).filter(([, entries]) => entries.length > 0),
    ).toEqual([])
  },
  60_000 + refundCount * 600,
)
