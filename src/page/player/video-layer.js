import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { EmptyState } from '../../comp/empty-state.js'
import { useServices, useSession } from '../../comp/services.js'
import { colors } from '../../comp/theme.js'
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
                <View style={[styles.layer, styles.cover]}>
                    <EmptyState icon="audio" title={title} message="Radio" />
                </View>
            )}
        </View>
    )
})

const styles = StyleSheet.create({
    layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    cover: { backgroundColor: colors.background },
})
