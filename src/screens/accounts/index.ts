import type { AppArea, ScreenMap } from '@/navigation/area'
import { AccountDeletionScreen } from './AccountDeletionScreen'
import { OtherDevicesScreen } from './OtherDevicesScreen'
import { PasswordChangeScreen } from './PasswordChangeScreen'
import { PasswordResetScreen } from './PasswordResetScreen'
import { ProfileEditorScreen } from './ProfileEditorScreen'
import { SignInScreen } from './SignInScreen'
import { SignUpScreen } from './SignUpScreen'

export type AccountsRoutes = {
  SignIn: undefined
  SignUp: { email: string }
  PasswordReset: { email: string }
  ProfileEditor: undefined
  PasswordChange: undefined
  OtherDevices: undefined
  AccountDeletion: undefined
}

export const SIGNED_OUT_SCREENS: ScreenMap = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  PasswordReset: PasswordResetScreen,
}

export const accountsArea: AppArea = {
  accountScreens: {
    PasswordChange: PasswordChangeScreen,
    OtherDevices: OtherDevicesScreen,
    AccountDeletion: AccountDeletionScreen,
  },
  accountModals: { ProfileEditor: ProfileEditorScreen },
}
