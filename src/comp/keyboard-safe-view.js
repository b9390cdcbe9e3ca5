import { useState } from 'react'
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions } from 'react-native'

/** Fills a page below its header, and ends above the keyboard. Edge-to-edge Android does not resize the window for it. */
export function KeyboardSafeView({ children }) {
    const windowHeight = useWindowDimensions().height
    const [pageHeight, setPageHeight] = useState(windowHeight)
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={windowHeight - pageHeight}
            style={styles.page}
            onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
        >
            {children}
        </KeyboardAvoidingView>
    )
}

const styles = StyleSheet.create({
    page: { flex: 1 },
})
