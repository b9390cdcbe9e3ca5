import { ScrollView } from 'react-native'
import { KeyboardSafeView } from './keyboard-safe-view.js'
import { spacing } from './theme.js'
import { useContentStyle } from './use-content-style.js'

export function ScrollPage({ children }) {
    return (
        <KeyboardSafeView>
            <ScrollView
                contentContainerStyle={[useContentStyle(), { gap: spacing.section }]}
                keyboardShouldPersistTaps="handled"
            >
                {children}
            </ScrollView>
        </KeyboardSafeView>
    )
}
