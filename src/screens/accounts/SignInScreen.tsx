import { Image } from 'expo-image'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { z } from 'zod'
import { emailSchema } from '../../../domain/values/email'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { PasswordField } from '../../components/form/PasswordField'
import { INPUT_PRESETS, TextField } from '../../components/form/TextField'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { ScrollContent } from '../../components/ScrollContent'
import { Stack } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useDependencies } from '../../dependencies'
import { signIn } from '../../services/accounts'
import { getErrorMessage } from '../../services/notices'
import { sizes, spacing } from '../../theme'

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
})

export function SignInScreen(): ReactElement {
  const { firebase } = useDependencies()
  const { control, handleSubmit } = useValidatedForm(signInSchema, { email: '', password: '' })
  const [errorMessage, setErrorMessage] = useState<string>()

  const submit = handleSubmit(async ({ email, password }) => {
    setErrorMessage(undefined)
    await signIn(firebase, email, password).catch((error) =>
      setErrorMessage(getErrorMessage(error)),
    )
  })

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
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
          control={control}
          name="email"
          label="Email"
          icon="mail-outline"
          autoComplete="email"
          {...INPUT_PRESETS.email}
        />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
        />
        {errorMessage !== undefined && <Banner tone="red" message={errorMessage} />}
        <Button label="Sign in" onPress={submit} />
      </ScrollContent>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  brand: { alignItems: 'center', paddingVertical: spacing.xxxl },
  logo: { width: sizes.logo, height: sizes.logo },
})
