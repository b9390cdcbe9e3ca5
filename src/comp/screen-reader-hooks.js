import { useEffect, useRef, useState } from 'react'
import { useServices } from './services.js'

// A view cannot take accessibility focus until it is laid out and no longer hidden by a modal.
const FOCUS_DELAY_MS = 250

export function useIsScreenReaderEnabled() {
    const { screenReader } = useServices()
    const [isEnabled, setIsEnabled] = useState(false)
    useEffect(() => screenReader.subscribe(setIsEnabled), [screenReader])
    return isEnabled
}

/** Announces a non-empty `text` when it changes, or when `eventKey` does. */
export function useAnnouncement(text, eventKey) {
    const { screenReader } = useServices()
    useEffect(() => {
        if (text) screenReader.announce(text)
    }, [screenReader, text, eventKey])
}

/** Returns a ref whose view takes the focus on mount. On unmount the focus returns to the view in `openerRef`. */
export function useModalFocus(openerRef) {
    const { screenReader, clock } = useServices()
    const titleRef = useRef(null)
    useEffect(() => {
        const scheduleFocus = (viewRef) =>
            clock.startTimeout(() => viewRef?.current && screenReader.focusView(viewRef.current), FOCUS_DELAY_MS)
        scheduleFocus(titleRef)
        return () => {
            scheduleFocus(openerRef)
        }
    }, [screenReader, clock, openerRef])
    return titleRef
}

/** Turns `{ label: handler }` into a view's accessibility action props. */
export function createActionProps(handlersByLabel) {
    return {
        accessibilityActions: Object.keys(handlersByLabel).map((label) => ({ name: label, label })),
        onAccessibilityAction: (event) => handlersByLabel[event.nativeEvent.actionName]?.(),
    }
}
