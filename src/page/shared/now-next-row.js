import { StyleSheet, View } from 'react-native'
import { AppText } from '../../comp/app-text.js'
import { ChannelLogo } from '../../comp/channel-logo.js'
import { createLabel, formatChannelName, formatTime, formatTitle, joinDetails } from '../../comp/format.js'
import { IconButton } from '../../comp/icon-button.js'
import { ProgressBar } from '../../comp/progress-bar.js'
import { createActionProps } from '../../comp/screen-reader-hooks.js'
import { colors, spacing } from '../../comp/theme.js'
import { Touchable } from '../../comp/touchable.js'
import { getCurrentAndUpcoming, getProgress } from '../../household/guide/programme-list.js'

const LOGO_SIZE = 52

/** A channel with its current and next programme. With `isWide` the two are side by side. */
export function NowNextRow({ channel, programmes, nowMs, isWide, isPlaying, onPress, onOpenInfo }) {
    const { current, upcoming } = getCurrentAndUpcoming(programmes, nowMs)
    const [next] = upcoming
    const channelTexts = [formatChannelName(channel), channel.isDrm && 'Protected', isPlaying && 'Watching']
    const currentTitle = current ? formatTitle(current) : 'No guide data'
    const nextText = next && `Next ${formatTime(next.startAt)}: ${formatTitle(next)}`
    const label = createLabel([...channelTexts, currentTitle, nextText])
    const infoProps = onOpenInfo && { onLongPress: onOpenInfo, ...createActionProps({ 'Channel info': onOpenInfo }) }

    return (
        <View>
            <Touchable
                aria-label={label}
                style={[styles.row, onOpenInfo && styles.rowWithInfo]}
                onPress={onPress}
                {...infoProps}
            >
                <View style={[styles.programmes, isWide && styles.wideProgrammes]}>
                    <View style={[styles.current, isWide && styles.column]}>
                        <AppText variant="detail" color={isPlaying ? 'accent' : 'secondaryText'} numberOfLines={1}>
                            {joinDetails(channelTexts)}
                        </AppText>
                        <AppText variant="strong" color={current ? 'text' : 'secondaryText'} numberOfLines={2}>
                            {currentTitle}
                        </AppText>
                        {current && <ProgressBar fraction={getProgress(current, nowMs)} />}
                    </View>
                    {next && (
                        <AppText
                            variant="detail"
                            color="secondaryText"
                            numberOfLines={isWide ? 2 : 1}
                            style={isWide && styles.column}
                        >
                            {nextText}
                        </AppText>
                    )}
                </View>
            </Touchable>
            <View style={styles.logo}>
                <ChannelLogo name={channel.name} size={LOGO_SIZE} />
            </View>
            {onOpenInfo && (
                // A screen reader reaches this through the row's action, so that the row is one stop.
                <IconButton
                    label={`Channel info for ${channel.number}`}
                    icon="info"
                    color={colors.secondaryText}
                    accessibilityElementsHidden
                    importantForAccessibility="no-hide-descendants"
                    accessible={false}
                    style={styles.infoButton}
                    onPress={onOpenInfo}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: LOGO_SIZE + 2 * spacing.medium,
        padding: spacing.medium,
        paddingLeft: LOGO_SIZE + 2 * spacing.medium,
        backgroundColor: colors.surface,
    },
    // Outside the button, because its letters are not part of the row's label.
    logo: { position: 'absolute', top: 0, bottom: 0, left: spacing.medium, justifyContent: 'center', pointerEvents: 'none' },
    rowWithInfo: { paddingRight: 52 },
    programmes: { flex: 1, gap: spacing.tiny },
    wideProgrammes: { flexDirection: 'row', alignItems: 'center', gap: spacing.section },
    current: { gap: 3 },
    column: { flex: 1 },
    infoButton: { position: 'absolute', top: 0, right: 0, bottom: 0 },
})
