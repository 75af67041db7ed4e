import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { z } from 'zod'
import { emailSchema } from '@domain/core/values/email'
import { Button } from '@/components/Button'
import { PasswordField } from '@/components/form/PasswordField'
import { SubmitButton } from '@/components/form/SubmitButton'
import { TextField } from '@/components/form/TextField'
import { useAwaitedSubmit } from '@/components/form/useAwaitedSubmit'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import { ScrollContent } from '@/components/ScrollContent'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useDependencies } from '@/dependencies'
import type { ScreenProps } from '@/navigation/routes'
import { signIn } from '@/services/accounts'
import { sizes, spacing } from '@/theme'
import { EMAIL_FIELD_PROPS, NEXT_KEY_PROPS } from './fieldProps'
import { currentPasswordSchema } from './fields'

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema })

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { firebase } = useDependencies()
  const form = useValidatedForm(signInSchema, { email: '', password: '' })
  const submission = useAwaitedSubmit(form, ({ email, password }) =>
    signIn(firebase, email, password),
  )

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <Stack gap="lg" style={styles.form}>
          <Stack gap="sm" style={styles.brand}>
            <Image source={require('../../../assets/logo.png')} style={styles.logo} />
            <Text role="heading" variant="largeTitle">
              Tilldesk
            </Text>
            <Text color="secondary" isCentered>
              Support, sales and team work for all your shops
            </Text>
          </Stack>
          <TextField
            {...EMAIL_FIELD_PROPS}
            {...NEXT_KEY_PROPS}
            control={form.control}
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submission.submit}
          />
          <SubmitButton label="Sign in" submission={submission} />
          <Button
            variant="plain"
            label="Forgot your password?"
            onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
          />
        </Stack>
        <Button
          variant="secondary"
          label="Create an account"
          onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
        />
      </ScrollContent>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  form: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'center', paddingVertical: spacing.lg },
  logo: { width: sizes.logo, height: sizes.logo },
})
