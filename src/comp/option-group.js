import { StyleSheet, View } from 'react-native'
import { ButtonRow } from './button-row.js'
import { Button } from './button.js'
import { spacing } from './theme.js'

/** A single choice among `options` of `{ id, label }`. */
export function OptionGroup({ label, options, selectedId, onSelect, isVertical = false }) {
    const Container = isVertical ? View : ButtonRow
    return (
        <View role="radiogroup" aria-label={label}>
            <Container style={styles.options}>
                {options.map((option) => (
                    <Button
                        key={option.id}
                        role="radio"
                        label={option.label}
                        aria-checked={option.id === selectedId}
                        icon={isVertical && option.id === selectedId ? 'check' : undefined}
                        variant={option.id === selectedId ? 'primary' : 'secondary'}
                        onPress={() => onSelect(option.id)}
                    />
                ))}
            </Container>
        </View>
    )
}

const styles = StyleSheet.create({
    options: { gap: spacing.small },
})
