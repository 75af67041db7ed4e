import { Router } from 'express'

export const pushStandIn = Router()
