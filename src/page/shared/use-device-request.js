import { useCallback, useEffect, useRef, useState } from 'react'
import { DeviceError } from '../../common/device-error.js'

const IDLE_STATE = { isPending: false, result: undefined, error: null }

/** Tracks one device request at a time. A new request, `resetRequest` or unmounting aborts the pending one. */
export function useDeviceRequest() {
    const [state, setState] = useState(IDLE_STATE)
    const controllerRef = useRef(null)
    useEffect(() => () => controllerRef.current?.abort(), [])

    const resetRequest = useCallback(() => {
        controllerRef.current?.abort()
        setState(IDLE_STATE)
    }, [])

    const startRequest = useCallback(async (sendRequest) => {
        controllerRef.current?.abort()
        controllerRef.current = new AbortController()
        const { signal } = controllerRef.current
        setState({ ...IDLE_STATE, isPending: true })
        try {
            const result = await sendRequest(signal)
            if (!signal.aborted) setState({ ...IDLE_STATE, result })
        } catch (error) {
            if (!(error instanceof DeviceError)) throw error
            if (!signal.aborted) setState({ ...IDLE_STATE, error })
        }
    }, [])

    return { ...state, startRequest, resetRequest }
}
