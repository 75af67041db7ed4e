import { dealStageSchema, type DealStage } from '@domain/deals/records'
import { sizes, spacing } from '@/theme'

export const BOARD_PADDING = spacing.lg
export const COLUMN_GAP = spacing.sm

const STAGES = dealStageSchema.options
const MAX_COLUMN_WIDTH = 320
/** Leaves the next column partly in view. */
const COLUMN_WIDTH_RATIO = 0.8
const EDGE_WIDTH = sizes.largeTile
/** In pixels a millisecond, at the very edge. */
const MAX_SCROLL_VELOCITY = 0.8
/** Keeps a card that was picked up near an edge from scrolling the board before it has moved. */
const MIN_TRANSLATION = spacing.lg

export interface BoardGeometry {
  viewportWidth: number
  columnWidth: number
  /** From the left edge of one column to that of the next. */
  columnStride: number
  maxScrollOffset: number
}

export function calculateBoardGeometry(viewportWidth: number): BoardGeometry {
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, Math.round(viewportWidth * COLUMN_WIDTH_RATIO))
  const columnStride = columnWidth + COLUMN_GAP
  const contentWidth = STAGES.length * columnStride - COLUMN_GAP + 2 * BOARD_PADDING
  const maxScrollOffset = Math.max(0, contentWidth - viewportWidth)
  return { viewportWidth, columnWidth, columnStride, maxScrollOffset }
}

/** The scroll offset that brings the column of `stage` into view. */
export function getStageOffset(geometry: BoardGeometry, stage: DealStage): number {
  return Math.min(STAGES.indexOf(stage) * geometry.columnStride, geometry.maxScrollOffset)
}

/** Whether at least half of the column of `stage` is in view before the board has scrolled. */
export function isInitiallyVisible(geometry: BoardGeometry, stage: DealStage): boolean {
  return (STAGES.indexOf(stage) + 0.5) * geometry.columnStride < geometry.viewportWidth
}

/** The stage of the column nearest to `contentX`, a position within the scrolled content. */
export function findStageAt(geometry: BoardGeometry, contentX: number): DealStage | undefined {
  'worklet'
  const index = Math.floor((contentX - BOARD_PADDING + COLUMN_GAP / 2) / geometry.columnStride)
  return STAGES[Math.max(0, Math.min(index, STAGES.length - 1))]
}

/** In pixels a millisecond, negative at the left edge. It grows as `pointerX` nears an edge. */
export function getEdgeScrollVelocity(
  geometry: BoardGeometry,
  pointerX: number,
  translationX: number,
): number {
  'worklet'
  if (Math.abs(translationX) < MIN_TRANSLATION) return 0
  const leftOverlap = Math.max(0, EDGE_WIDTH - pointerX)
  const rightOverlap = Math.max(0, pointerX - (geometry.viewportWidth - EDGE_WIDTH))
  return (MAX_SCROLL_VELOCITY * (rightOverlap - leftOverlap)) / EDGE_WIDTH
}
