import { StyleSheet, View } from 'react-native'
import { AppText } from '../../comp/app-text.js'
import { ProgressBar } from '../../comp/progress-bar.js'
import { spacing } from '../../comp/theme.js'

export function SearchProgress({ label, progress }) {
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(100 * progress)}
            style={styles.progress}
        >
            <AppText variant="detail" color="secondaryText">
                {label}
            </AppText>
            <ProgressBar fraction={progress} />
        </View>
    )
}

const styles = StyleSheet.create({
    progress: { gap: spacing.small, marginBottom: spacing.small },
})
