import { pressControl } from './interactions'

export async function openSetting(rowLabel) {
  await pressControl(/^(Settings|Your account)$/)
  await pressControl(rowLabel)
}
