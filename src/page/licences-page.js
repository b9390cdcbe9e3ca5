import { AppText } from '../comp/app-text.js'
import { ScrollPage } from '../comp/scroll-page.js'
import { Section } from '../comp/section.js'

const NOTICES = [
    {
        title: 'libVLC',
        copyright: 'Copyright © VideoLAN and the VLC authors',
        text:
            'Rooftop plays video with libVLC, used under the GNU Lesser General Public License, version 2.1 or later. ' +
            'Its source code and the full licence are at code.videolan.org/videolan/vlc.',
    },
    {
        title: 'IBM Plex Sans',
        copyright: 'Copyright © 2017 IBM Corp. with Reserved Font Name "Plex"',
        text: 'The typeface is used under the SIL Open Font License, version 1.1. The full licence is at openfontlicense.org.',
    },
    {
        title: 'Trademarks',
        text: 'HDHomeRun and Channels are trademarks of their owners. Rooftop is not made or endorsed by either.',
    },
]

export function LicencesPage() {
    return (
        <ScrollPage>
            {NOTICES.map(({ title, copyright, text }) => (
                <Section key={title} title={title} description={copyright}>
                    <AppText selectable>{text}</AppText>
                </Section>
            ))}
        </ScrollPage>
    )
}
