import { Router } from 'express'

export const smsStandIn = Router()
