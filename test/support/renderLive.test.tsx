import { screen } from '@testing-library/react-native'
import { Text, View } from 'react-native'
import { renderLive } from './renderLive'

function createTree(key) {
  return (
    <View>
      <Text key={key}>Edit</Text>
    </View>
  )
}

it('finds the replacement of an element that unmounts before its query resolves', async () => {
  renderLive(createTree('first'))
  const result = screen.findByText('Edit')

  screen.rerender(createTree('second'))

  expect(await result).toBeOnTheScreen()
})
