import { memo, useRef, useState } from 'react'
import { AppText } from '../../comp/app-text.js'
import { Button } from '../../comp/button.js'
import { Dialog } from '../../comp/dialog.js'
import { createLabel, formatChannelName } from '../../comp/format.js'
import { Icon } from '../../comp/icon.js'
import { ListRow } from '../../comp/list-row.js'
import { useServices } from '../../comp/services.js'
import { colors } from '../../comp/theme.js'
import { PROTECTED_CHANNEL_TEXT } from '../shared/device-text.js'

function renderTrailing(tagText, iconName, iconColor) {
    return (
        <>
            {tagText && (
                <AppText variant="small" color="secondaryText">
                    {tagText}
                </AppText>
            )}
            <Icon name={iconName} color={iconColor} />
        </>
    )
}

export const LineupRow = memo(function LineupRow({ channel }) {
    const { household } = useServices()
    const rowRef = useRef(null)
    const [isMessageOpen, setIsMessageOpen] = useState(false)
    const title = formatChannelName(channel)
    const tagText = channel.isDrm ? 'Protected' : channel.isHd && 'HD'

    // A favorite that has become protected keeps its toggle, so that it can be removed.
    if (!channel.isDrm || channel.isFavorite) {
        return (
            <ListRow
                role="switch"
                aria-label={createLabel([title, tagText, 'favourite'])}
                aria-checked={channel.isFavorite}
                title={title}
                trailing={
                    channel.isFavorite
                        ? renderTrailing(tagText, 'filledStar', colors.accent)
                        : renderTrailing(tagText, 'star', colors.secondaryText)
                }
                onPress={() => household.toggleFavorite(channel.id)}
            />
        )
    }
    return (
        <>
            <ListRow
                ref={rowRef}
                aria-label={createLabel([title, tagText])}
                title={title}
                titleColor="secondaryText"
                trailing={renderTrailing(tagText, 'lock', colors.secondaryText)}
                onPress={() => setIsMessageOpen(true)}
            />
            {isMessageOpen && (
                <Dialog
                    title={title}
                    message={PROTECTED_CHANNEL_TEXT}
                    openerRef={rowRef}
                    onDismiss={() => setIsMessageOpen(false)}
                >
                    <Button label="OK" onPress={() => setIsMessageOpen(false)} />
                </Dialog>
            )}
        </>
    )
})
