const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0)

/** Sums the figures of `period` directly from the records, with none of the reports' code. */
export function sumRecords({ orders, carts, tickets, timeZone }, { firstDay, lastDay }, agentId) {
  const isDayInPeriod = (day) => day !== null && day >= firstDay && day <= lastDay
  const isInPeriod = (time) =>
    time !== null && isDayInPeriod(time.toDate().toLocaleDateString('sv-SE', { timeZone }))
  const listTickets = (timeField, agentField) =>
    tickets
      .filter((ticket) => !ticket.isSpam && !ticket.mergedInto && isInPeriod(ticket[timeField]))
      .filter((ticket) => agentId === undefined || ticket[agentField] === agentId)
  const repliedTickets = listTickets('firstReplyAt', 'firstReplyAuthorId')
  const ticketFigures = {
    newTicketCount: listTickets('createdAt', 'assigneeId').length,
    resolvedTicketCount: listTickets('resolvedAt', 'assigneeId').length,
    firstReplyCount: repliedTickets.length,
    firstReplyTotalMs: sumBy(repliedTickets, ({ firstReplyAt, createdAt }) =>
      Math.max(0, firstReplyAt.toMillis() - createdAt.toMillis()),
    ),
  }
  if (agentId !== undefined) return ticketFigures

  const periodOrders = orders.filter(({ countedDay }) => isDayInPeriod(countedDay))
  const recoveredCarts = carts.filter(
    (cart) => cart.status === 'recovered' && isInPeriod(cart.recoveredAt),
  )
  return {
    ...ticketFigures,
    revenue: sumBy(periodOrders, ({ revenue }) => revenue),
    orderCount: periodOrders.length,
    paidOrderCount: periodOrders.filter(({ revenue }) => revenue > 0).length,
    refundedAmount: sumBy(periodOrders, (order) =>
      order.currency === 'USD' ? order.refundedAmount : 0,
    ),
    recoveredValue: sumBy(recoveredCarts, ({ countedValue }) => countedValue),
  }
}

function rankLines(lines) {
  return [...new Set(lines.map(({ name }) => name))]
    .sort()
    .map((name) => {
      const productLines = lines.filter((line) => line.name === name)
      const amount = sumBy(productLines, ({ qty, unitPrice }) => qty * unitPrice)
      return { name, qty: sumBy(productLines, ({ qty }) => qty), amount }
    })
    .sort((first, second) => second.qty - first.qty || second.amount - first.amount)
}

function listRefundedLines({ lines, refundedLines, refundedAmount, total }) {
  if (refundedAmount >= total) return lines
  return refundedLines.map(({ name, qty }) => ({
    unitPrice: 0,
    ...lines.find((line) => line.name === name),
    name,
    qty,
  }))
}

/** Ranks the products, which have no SKU or discount, of the months that the period touches. */
export function rankProducts({ orders }, { firstDay, lastDay }) {
  const monthOrders = orders.filter(
    ({ countedDay, currency }) =>
      currency === 'USD' &&
      countedDay !== null &&
      countedDay >= firstDay.slice(0, 7) &&
      countedDay.slice(0, 7) <= lastDay,
  )
  const soldOrders = monthOrders.filter(
    (order) => order.paymentStatus !== 'unpaid' && order.storefrontFulfilment !== 'cancelled',
  )
  return {
    soldProducts: rankLines(soldOrders.flatMap(({ lines }) => lines)),
    refundedProducts: rankLines(monthOrders.flatMap(listRefundedLines)),
  }
}
