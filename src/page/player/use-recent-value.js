import { useEffect, useState } from 'react'
import { useServices } from '../../comp/services.js'

/** Returns `value` for `durationMs` after each change, and null from then on. */
export function useRecentValue(value, durationMs) {
    const { clock } = useServices()
    const [expiredValue, setExpiredValue] = useState(null)
    useEffect(() => clock.startTimeout(() => setExpiredValue(value), durationMs), [clock, value, durationMs])
    return value === expiredValue ? null : value
}
