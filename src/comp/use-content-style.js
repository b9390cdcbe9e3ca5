import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_CONTENT_WIDTH, spacing } from './theme.js'

/** The style of a page's scrolling content: centered on wide screens, and clear of notches and the home indicator. */
export function useContentStyle() {
    const insets = useSafeAreaInsets()
    const { width } = useWindowDimensions()
    return {
        flexGrow: 1,
        paddingHorizontal: Math.max(spacing.large + Math.max(insets.left, insets.right), (width - MAX_CONTENT_WIDTH) / 2),
        paddingTop: spacing.small,
        paddingBottom: spacing.large + insets.bottom,
    }
}
