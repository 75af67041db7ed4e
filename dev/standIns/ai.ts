import { Router } from 'express'

export const aiStandIn = Router()
