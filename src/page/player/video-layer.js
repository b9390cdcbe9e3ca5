import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../comp/app-text.js'
import { Icon } from '../../comp/icon.js'
import { useServices, useSession } from '../../comp/services.js'
import { colors, spacing } from '../../comp/theme.js'
import { usePlaybackTitle } from './use-playback-title.js'

export const VideoLayer = memo(function VideoLayer() {
    const { videoViews } = useServices()
    const { video, frozenVideo, hasVideo } = useSession()
    const title = usePlaybackTitle()

    return (
        <View aria-hidden style={styles.layer}>
            {[video, frozenVideo].filter(Boolean).map(({ key, engine, isCovered, props }) => {
                const VideoView = videoViews[engine]
                return (
                    <View key={key} collapsable={false} style={styles.layer}>
                        <VideoView {...props} />
                        {isCovered && <View style={[styles.layer, styles.cover]} />}
                    </View>
                )
            })}
            {!hasVideo && (
                <View style={[styles.layer, styles.cover, styles.radio]}>
                    <Icon name="audio" color={colors.accent} size={44} />
                    <View style={styles.radioText}>
                        <AppText variant="heading" numberOfLines={2}>
                            {title}
                        </AppText>
                        <AppText color="secondaryText">Radio</AppText>
                    </View>
                </View>
            )}
        </View>
    )
})

const styles = StyleSheet.create({
    layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
    // Centered above the controls.
    radio: { bottom: '35%', flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.medium },
    radioText: { flexShrink: 1 },
    cover: { backgroundColor: colors.background },
})
