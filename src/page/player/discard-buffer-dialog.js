import { Button } from '../../comp/button.js'
import { Dialog } from '../../comp/dialog.js'
import { formatDurationInWords } from '../../comp/format.js'
import { useControls, useSession } from '../../comp/services.js'

const ACTION_LABELS_BY_INTENT = { tune: 'Change channel', close: 'Stop watching' }

export function DiscardBufferDialog() {
    const { pendingConfirmation } = useSession()
    const controls = useControls()
    if (pendingConfirmation === null) return null

    const actionLabel = ACTION_LABELS_BY_INTENT[pendingConfirmation.intent]
    const message = `You are ${formatDurationInWords(pendingConfirmation.behindLiveMs)} behind live. What you haven't watched will be lost.`
    const keepWatching = () => controls.resolveConfirmation(false)
    return (
        <Dialog title={`${actionLabel}?`} message={message} onDismiss={keepWatching}>
            <Button label="Keep watching" onPress={keepWatching} />
            <Button label={actionLabel} variant="destructive" onPress={() => controls.resolveConfirmation(true)} />
        </Dialog>
    )
}
