import { Modal, ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from './app-text.js'
import { ButtonRow } from './button-row.js'
import { useModalFocus } from './screen-reader-hooks.js'
import { colors, CORNER_RADIUS, spacing } from './theme.js'

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape']

/** A modal question or message, shown while it is mounted. `children` are its buttons. */
export function Dialog({ title, message, openerRef, onDismiss, children }) {
    const titleRef = useModalFocus(openerRef)
    return (
        <Modal transparent aria-label={title} supportedOrientations={ORIENTATIONS} onRequestClose={onDismiss}>
            <ScrollView style={styles.scrim} contentContainerStyle={styles.container}>
                <View collapsable={false} style={styles.dialog} onAccessibilityEscape={onDismiss}>
                    <AppText ref={titleRef} variant="heading" role="heading">
                        {title}
                    </AppText>
                    <AppText color="secondaryText">{message}</AppText>
                    <ButtonRow style={styles.buttons}>{children}</ButtonRow>
                </View>
            </ScrollView>
        </Modal>
    )
}

const styles = StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.large },
    dialog: {
        width: '100%',
        maxWidth: 420,
        gap: spacing.small,
        padding: spacing.large,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: CORNER_RADIUS,
        backgroundColor: colors.surface,
    },
    buttons: { marginTop: spacing.small },
})
