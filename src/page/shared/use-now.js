import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useServices } from '../../comp/services.js'

const TICK_INTERVAL_MS = 15_000

/** The current UTC time, updated on each quarter minute while the screen is focused. */
export function useNow() {
    const { clock } = useServices()
    const [nowMs, setNowMs] = useState(() => clock.getUtcMs())
    useFocusEffect(
        useCallback(() => {
            let cancelTimeout
            function updateNow() {
                const utcMs = clock.getUtcMs()
                const isSameTick = (otherMs) =>
                    Math.floor(otherMs / TICK_INTERVAL_MS) === Math.floor(utcMs / TICK_INTERVAL_MS)
                setNowMs((previousMs) => (isSameTick(previousMs) ? previousMs : utcMs))
                cancelTimeout = clock.startTimeout(updateNow, TICK_INTERVAL_MS - (utcMs % TICK_INTERVAL_MS))
            }
            updateNow()
            return () => cancelTimeout()
        }, [clock]),
    )
    return nowMs
}
