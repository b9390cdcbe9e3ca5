import { useEffect, useState } from 'react'
import { useIsScreenReaderEnabled } from '../../comp/screen-reader-hooks.js'
import { useServices, useSession } from '../../comp/services.js'

const AUTO_HIDE_DELAY_MS = 4000

/** The overlay hides only while video is playing, no screen reader is on, and no control is in use. */
export function useOverlayVisibility({ isSheetOpen }) {
    const { clock } = useServices()
    const isScreenReaderEnabled = useIsScreenReaderEnabled()
    const canHide = useSession().state === 'playing' && !isScreenReaderEnabled && !isSheetOpen
    // Each interaction stores a new object, which restarts the timeout.
    const [request, setRequest] = useState({ isVisible: true })
    if (!canHide && !request.isVisible) setRequest({ isVisible: true })

    useEffect(() => {
        if (!canHide || !request.isVisible || request.isHeld) return undefined
        return clock.startTimeout(() => setRequest({ isVisible: false }), AUTO_HIDE_DELAY_MS)
    }, [clock, canHide, request])

    return {
        isOverlayVisible: request.isVisible,
        toggleOverlay: () => setRequest(({ isVisible }) => ({ isVisible: !isVisible })),
        showOverlay: () => setRequest({ isVisible: true }),
        holdOverlay: () => setRequest({ isVisible: true, isHeld: true }),
    }
}
