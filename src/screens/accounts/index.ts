import type { AppArea, ScreenMap } from '../../navigation/area'
import { SignInScreen } from './SignInScreen'

export type AccountsRoutes = {
  SignIn: undefined
}

export const SIGNED_OUT_SCREENS: ScreenMap = { SignIn: SignInScreen }

export const accountsArea: AppArea = {}
