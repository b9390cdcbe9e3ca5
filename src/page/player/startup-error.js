import { ScrollView, StyleSheet } from 'react-native'
import { Button } from '../../comp/button.js'
import { EmptyState } from '../../comp/empty-state.js'
import { useControls, useSession } from '../../comp/services.js'
import { describePlaybackError } from './player-text.js'

/** An error before there is any picture. It fills the space between the overlay's panels. */
export function StartupError({ overlayInsets }) {
    const session = useSession()
    const controls = useControls()
    const error = describePlaybackError(session)
    if (error === null || session.hasStarted) return null
    return (
        <ScrollView style={[styles.area, overlayInsets]} contentContainerStyle={styles.content}>
            <EmptyState icon={error.icon} title={error.title} message={error.message}>
                {error.canRetry && <Button label="Retry" onPress={() => controls.retry()} />}
            </EmptyState>
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    area: { position: 'absolute', left: 0, right: 0 },
    content: { flexGrow: 1 },
})
