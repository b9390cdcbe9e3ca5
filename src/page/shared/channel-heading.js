import { StyleSheet, View } from 'react-native'
import { AppText } from '../../comp/app-text.js'
import { ChannelLogo } from '../../comp/channel-logo.js'
import { spacing } from '../../comp/theme.js'

export function ChannelHeading({ channel, title, subtitle }) {
    return (
        <View style={styles.heading}>
            <ChannelLogo name={channel.name} size={72} />
            <View style={styles.text}>
                <AppText variant="title" role="heading" aria-level={2}>
                    {title}
                </AppText>
                <AppText color="secondaryText">{subtitle}</AppText>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.large },
    text: { flex: 1 },
})
