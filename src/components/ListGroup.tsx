import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from './Card'
import { Divider } from './Divider'

interface ListGroupProps {
  children: ReactNode
}

/** A card of `ListItem`s with dividers between them. */
export function ListGroup({ children }: ListGroupProps): ReactElement {
  const items = Children.toArray(children).filter(isValidElement)
  return (
    <Card style={styles.group}>
      {items.map((item, index) => (
        <Fragment key={item.key}>
          {index > 0 && <Divider />}
          {item}
        </Fragment>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
})
